import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { AndroidPickerDialog } from '../dateTimePicker/AndroidPickerDialog';
import { IosPickerDialog } from '../dateTimePicker/IosPickerDialog';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const SELECTED_TIME = new Date('2000-01-01T02:30:00Z');

const buildProps = () => ({
  mode: 'time',
  title: 'Start',
  value: '09:00',
  onConfirm: jest.fn(),
  onDismiss: jest.fn(),
});

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe('AndroidPickerDialog', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  test('opens a 24-hour dialog at the value', () => {
    render(<AndroidPickerDialog {...buildProps()} />);

    expect(getDialogOptions()).toMatchObject({
      mode: 'time',
      is24Hour: true,
      timeZoneName: 'UTC',
      value: new Date('2000-01-01T09:00:00Z'),
    });
  });

  test('confirms the selected time', () => {
    const props = buildProps();
    render(<AndroidPickerDialog {...props} />);

    getDialogOptions().onValueChange({}, SELECTED_TIME);

    expect(props.onConfirm).toHaveBeenCalledWith('02:30');
  });

  test('does not reset the selection when its parent renders', () => {
    render(<AndroidPickerDialog {...buildProps()} />);

    screen.rerender(<AndroidPickerDialog {...buildProps()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('closes when it is unmounted', () => {
    render(<AndroidPickerDialog {...buildProps()} />);

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});

describe('IosPickerDialog', () => {
  function selectTimeAndPress(buttonName) {
    const props = buildProps();
    render(<IosPickerDialog {...props} />);
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, SELECTED_TIME);
    fireEvent.press(screen.getByRole('button', { name: buttonName }));
    return props;
  }

  test('OK confirms the selected time', () => {
    expect(selectTimeAndPress('OK').onConfirm).toHaveBeenCalledWith('02:30');
  });

  test('OK confirms the minimum date that is shown for an earlier value', () => {
    const props = { ...buildProps(), mode: 'date', value: '2027-03-01', minimumDate: '2027-03-08' };
    render(<IosPickerDialog {...props} />);

    fireEvent.press(screen.getByRole('button', { name: 'OK' }));

    expect(props.onConfirm).toHaveBeenCalledWith('2027-03-08');
  });

  test('Cancel discards the selected time', () => {
    const { onConfirm, onDismiss } = selectTimeAndPress('Cancel');

    expect(onDismiss).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });
});
