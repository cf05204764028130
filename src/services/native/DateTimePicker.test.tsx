import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { open, dismiss } = jest.mocked(DateTimePickerAndroid);
const onChange = jest.fn();
const onClose = jest.fn();

function createPicker(props) {
  const defaultProps = { mode: 'date', value: '2026-03-08', accessibilityLabel: 'When', onChange, onClose };
  return <DateTimePicker {...defaultProps} {...props} />;
}

/** Formats the instant as the native picker shows it: in `timeZoneName`. */
function getDisplayedValue({ mode, value, timeZoneName }) {
  const style = mode === 'date' ? { dateStyle: 'short' } : { timeStyle: 'short' };
  return new Intl.DateTimeFormat('sv-SE', { ...style, timeZone: timeZoneName }).format(value);
}

// 02:30 falls in a daylight-saving gap in Los Angeles on 8 March 2026, and Samoa skipped 30 December 2011.
const WALL_CLOCK_CASES = [
  ['date', '2026-03-08'],
  ['date', '2011-12-30'],
  ['time', '02:30'],
  ['time', '00:00'],
  ['time', '23:59'],
];

beforeEach(() => {
  jest.clearAllMocks();
});

describe('on iOS', () => {
  beforeEach(() => {
    Platform.OS = 'ios';
  });

  test.each(WALL_CLOCK_CASES)('shows the %s %s in a zone without daylight saving', (mode, value) => {
    render(createPicker({ mode, value }));

    const { props } = screen.getByLabelText('When');
    expect([getDisplayedValue(props), props.timeZoneName]).toEqual([value, 'UTC']);
  });

  test('reports a change and stays open', () => {
    render(createPicker({ mode: 'time', value: '16:05' }));

    fireEvent(screen.getByLabelText('When'), 'valueChange', {}, new Date('2000-01-01T02:30:00Z'));

    expect(onChange).toHaveBeenCalledWith('02:30');
    expect(onClose).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  const getDialog = () => open.mock.lastCall[0];

  beforeEach(() => {
    Platform.OS = 'android';
  });

  test.each(WALL_CLOCK_CASES)('returns the %s %s unchanged when the user confirms it', (mode, value) => {
    render(createPicker({ mode, value }));

    getDialog().onValueChange({}, getDialog().value);

    expect([getDisplayedValue(getDialog()), getDialog().timeZoneName]).toEqual([value, 'UTC']);
    expect(onChange).toHaveBeenCalledWith(value);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test.each(['onDismiss', 'onError'])('closes without a change after %s', callbackName => {
    render(createPicker());

    getDialog()[callbackName]();

    expect(onChange).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('neither reopens nor dismisses the dialog on a re-render', () => {
    render(createPicker());

    screen.rerender(createPicker({ value: '2026-04-01', onChange: jest.fn(), onClose: jest.fn() }));

    expect(open).toHaveBeenCalledTimes(1);
    expect(dismiss).not.toHaveBeenCalled();
  });

  test('reports to the callback of the latest render', () => {
    const latestOnChange = jest.fn();
    render(createPicker());
    screen.rerender(createPicker({ onChange: latestOnChange }));

    getDialog().onValueChange({}, new Date('2026-03-14T12:00:00Z'));

    expect(latestOnChange).toHaveBeenCalledWith('2026-03-14');
  });

  test('dismisses the dialog on unmount and ignores the resulting callback', () => {
    render(createPicker());

    screen.unmount();
    getDialog().onDismiss();

    expect(dismiss).toHaveBeenCalledWith('date');
    expect(onClose).not.toHaveBeenCalled();
  });
});
