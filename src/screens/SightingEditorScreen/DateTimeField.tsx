import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useServices } from '../../components/ServicesContext';
import { Touchable } from '../../components/Touchable';
import type { DateTimePickerProps } from '../../services/services';
import { formatDate } from '../../sightings/formatDates';
import { SPACING } from '../../theme/metrics';
import { Field } from './Field';
import { useFieldStyles } from './fieldStyles';

type Mode = DateTimePickerProps['mode'];

const MODES: Mode[] = ['date', 'time'];
const LABELS = { date: 'Date', time: 'Time' };
const ICONS = { date: 'calendar', time: 'clock' } as const;

interface DateTimeFieldProps {
  date: string;
  time: string;
  error: string | undefined;
  onChange(mode: Mode, value: string): void;
}

export function DateTimeField({ date, time, error, onChange }: DateTimeFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const { DateTimePicker } = useServices();
  const [openMode, setOpenMode] = useState<Mode | null>(null);
  const texts = { date: formatDate(date), time };

  function togglePicker(mode: Mode): void {
    Keyboard.dismiss();
    setOpenMode(mode === openMode ? null : mode);
  }

  return (
    <Field label="Date and time" error={error}>
      <View style={styles.buttons}>
        {MODES.map(mode => (
          <Touchable
            key={mode}
            role="button"
            aria-label={`${LABELS[mode]}: ${texts[mode]}`}
            aria-expanded={mode === openMode}
            accessibilityHint={error}
            onPress={() => togglePicker(mode)}
            style={[
              fieldStyles.box,
              styles.button,
              mode === openMode && fieldStyles.active,
              error !== undefined && fieldStyles.invalid,
            ]}
          >
            <Icon name={ICONS[mode]} color="textSecondary" size={18} />
            <AppText>{texts[mode]}</AppText>
          </Touchable>
        ))}
      </View>
      {openMode && (
        <DateTimePicker
          key={openMode}
          mode={openMode}
          value={openMode === 'date' ? date : time}
          accessibilityLabel={LABELS[openMode]}
          onChange={value => onChange(openMode, value)}
          onClose={() => setOpenMode(null)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
