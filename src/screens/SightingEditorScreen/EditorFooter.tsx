import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ScreenFooter } from '../../components/ScreenFooter';
import { SPACING } from '../../theme/metrics';
import type { SaveState } from './useSightingForm';

interface EditorFooterProps {
  saveState: SaveState;
  onSave(): void;
  /** Absent for a new sighting. */
  onDelete?(): void;
  onHeightChange(height: number): void;
}

export function EditorFooter({ saveState, onSave, onDelete, onHeightChange }: EditorFooterProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isSaving = saveState.status === 'saving';
  return (
    <KeyboardStickyView
      // The keyboard covers the bottom inset, so the footer's padding for it slides behind the keyboard.
      offset={{ opened: Math.max(0, insets.bottom - SPACING.md) }}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      <ScreenFooter>
        {saveState.status === 'failed' && (
          <Notice tone="danger" isAlert title={saveState.message} style={styles.failure} />
        )}
        {onDelete && <Button variant="destructiveText" label="Delete" isDisabled={isSaving} onPress={onDelete} />}
        <Button label="Save" isBusy={isSaving} onPress={onSave} style={styles.save} />
      </ScreenFooter>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  failure: { width: '100%' },
  save: { flexGrow: 1 },
});
