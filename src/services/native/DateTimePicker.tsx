import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { DateTimePickerProps } from '../services';

type Mode = DateTimePickerProps['mode'];

/** The native pickers exchange instants. In UTC every wall-clock value is exactly one instant, whatever the device zone. */
const PICKER_TIME_ZONE = 'UTC';

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? <DialogPicker {...props} /> : <InlinePicker {...props} />;
}

function InlinePicker({ mode, value, accessibilityLabel, onChange }: DateTimePickerProps): ReactElement {
  return (
    <NativeDateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={parseWallClock(value, mode)}
      timeZoneName={PICKER_TIME_ZONE}
      accessibilityLabel={accessibilityLabel}
      onValueChange={(_event, date) => onChange(formatWallClock(date, mode))}
      style={styles.inlinePicker}
    />
  );
}

/** Uses the imperative API, because the library's component resets its dialog whenever a callback prop changes. */
function DialogPicker({ mode, value, onChange, onClose }: DateTimePickerProps): null {
  const getInitialDate = useEffectEvent(() => parseWallClock(value, mode));
  const reportResult = useEffectEvent((date?: Date) => {
    if (date) {
      onChange(formatWallClock(date, mode));
    }
    onClose();
  });

  useEffect(() => {
    let isOpen = true;
    function closeDialog(date?: Date): void {
      if (isOpen) {
        isOpen = false;
        reportResult(date);
      }
    }

    DateTimePickerAndroid.open({
      mode,
      value: getInitialDate(),
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour: true,
      onValueChange: (_event, date) => closeDialog(date),
      onDismiss: () => closeDialog(),
      onError: () => closeDialog(),
    });
    return () => {
      if (isOpen) {
        isOpen = false;
        DateTimePickerAndroid.dismiss(mode);
      }
    };
  }, [mode]);

  return null;
}

function parseWallClock(value: string, mode: Mode): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

function formatWallClock(date: Date, mode: Mode): string {
  const [datePart, timePart] = date.toISOString().split('T');
  return mode === 'date' ? datePart : timePart.slice(0, 'HH:mm'.length);
}

const styles = StyleSheet.create({ inlinePicker: { alignSelf: 'center' } });
