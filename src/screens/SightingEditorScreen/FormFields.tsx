import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Deferred } from '../../components/Deferred';
import { Notice } from '../../components/Notice';
import { MAX_NOTES_LENGTH, MAX_PLACE_LENGTH } from '../../sightings/fieldRules';
import type { Sighting } from '../../sightings/schema';
import { useAppSelector } from '../../store/hooks';
import { selectLoadFailureMessage } from '../../store/sightingsSelectors';
import { CONTENT_COLUMN, SPACING } from '../../theme/metrics';
import { CoordinatesField } from './CoordinatesField';
import { CountField } from './CountField';
import { DateTimeField } from './DateTimeField';
import { SpeciesField } from './SpeciesField';
import { TextField } from './TextField';
import { useRevealErrors } from './useRevealErrors';
import type { SightingForm } from './useSightingForm';

interface FormFieldsProps {
  form: SightingForm;
  storedSighting: Sighting | undefined;
  /** The footer rides on the keyboard, so the focused field must clear both. */
  footerHeight: number;
}

export function FormFields({ form, storedSighting, footerHeight }: FormFieldsProps): ReactElement {
  const { values, errors, saveState, updateValues } = form;
  const { scrollRef, contentRef, getFieldRef } = useRevealErrors(saveState);
  const loadFailureMessage = useAppSelector(selectLoadFailureMessage);

  function setText(fieldName: 'date' | 'time' | 'placeText' | 'countText' | 'notes', text: string): void {
    updateValues(currentValues => ({ ...currentValues, [fieldName]: text }));
  }

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      testID="sighting-form"
      bottomOffset={footerHeight + SPACING.lg}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={contentRef} style={[styles.content, saveState.status === 'saving' && styles.locked]}>
        {loadFailureMessage !== null && (
          <Notice tone="warning" title="Saving works only once your list can be opened" message={loadFailureMessage} />
        )}
        <View ref={getFieldRef('speciesId')}>
          <SpeciesField speciesId={values.speciesId} storedSighting={storedSighting} error={errors.speciesId} />
        </View>
        <View ref={getFieldRef('observedAt')}>
          <DateTimeField date={values.date} time={values.time} error={errors.observedAt} onChange={setText} />
        </View>
        <View ref={getFieldRef('placeText')}>
          <TextField
            label="Place"
            placeholder="Farm or town"
            value={values.placeText}
            maxLength={MAX_PLACE_LENGTH}
            error={errors.placeText}
            onChange={text => setText('placeText', text)}
          />
        </View>
        <Deferred>
          <View ref={getFieldRef('latitudeText', 'longitudeText')}>
            <CoordinatesField values={values} errors={errors} updateValues={updateValues} />
          </View>
          <View ref={getFieldRef('countText')}>
            <CountField
              value={values.countText}
              error={errors.countText}
              onChange={text => setText('countText', text)}
            />
          </View>
          <View ref={getFieldRef('notes')}>
            <TextField
              label="Notes"
              placeholder="Size, behaviour, weather"
              isMultiline
              value={values.notes}
              maxLength={MAX_NOTES_LENGTH}
              error={errors.notes}
              onChange={text => setText('notes', text)}
            />
          </View>
        </Deferred>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, gap: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
  // A change made during the write would be lost when the editor closes.
  locked: { pointerEvents: 'none' },
});
