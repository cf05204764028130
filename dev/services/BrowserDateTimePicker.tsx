import type { ReactElement } from 'react';
import type { DateTimePickerProps } from '../../src/services/services';

const INPUT_STYLE = {
  minHeight: 44,
  padding: '0 12px',
  borderRadius: 14,
  border: '1px solid',
  font: '16px Inter-Regular',
};

export function BrowserDateTimePicker({
  mode,
  value,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <input
      autoFocus
      type={mode}
      aria-label={accessibilityLabel}
      defaultValue={value}
      // The value is empty while a part of it is being typed.
      onChange={({ target }) => target.value !== '' && onChange(target.value)}
      style={INPUT_STYLE}
    />
  );
}
