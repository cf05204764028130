import { useEffect, useRef, type Ref, type RefObject } from 'react';
import { AccessibilityInfo, type View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import type { FormErrors } from '../../sightings/validateForm';
import { SPACING } from '../../theme/metrics';
import type { SaveState } from './useSightingForm';

type FieldName = keyof FormErrors;

/** From the top of the form to its bottom. */
const FIELD_ORDER: FieldName[] = [
  'speciesId',
  'observedAt',
  'placeText',
  'latitudeText',
  'longitudeText',
  'countText',
  'notes',
];

interface FormRefs {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  contentRef: RefObject<View | null>;
  /** The ref for the view that holds `fieldNames`. */
  getFieldRef(...fieldNames: FieldName[]): Ref<View>;
}

/** After each refused save, announces the errors and scrolls to the first of them. */
export function useRevealErrors(saveState: SaveState): FormRefs {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const fieldViewsRef = useRef<Partial<Record<FieldName, View | null>>>({});
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (saveState.status !== 'invalid' || !contentRef.current) {
      return;
    }
    const invalidNames = FIELD_ORDER.filter(name => saveState.errors[name] !== undefined);
    AccessibilityInfo.announceForAccessibility(
      ['Not saved', ...invalidNames.map(name => saveState.errors[name])].join('. '),
    );
    fieldViewsRef.current[invalidNames[0]]?.measureLayout(contentRef.current, (_left, top) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, top - SPACING.sm), animated: !isMotionReduced }),
    );
  }, [saveState, isMotionReduced]);

  function getFieldRef(...fieldNames: FieldName[]): Ref<View> {
    return view => {
      for (const name of fieldNames) {
        fieldViewsRef.current[name] = view;
      }
    };
  }

  return { scrollRef, contentRef, getFieldRef };
}
