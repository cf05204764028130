import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

/** A modal bottom sheet, open for as long as it is mounted. Android's back button calls `onClose`. */
export function Sheet(props: SheetPanelProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={props.onClose}
    >
      <SheetPanel {...props} />
    </Modal>
  );
}
