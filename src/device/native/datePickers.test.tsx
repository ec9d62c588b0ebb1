import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {render} from '@testing-library/react-native';
import DatePickerDialog from './DatePickerDialog';
import InlineDatePicker from './InlineDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

beforeEach(() => jest.clearAllMocks());

it("does not reopen Android's dialog on a render", () => {
  const {rerender} = render(
    <DatePickerDialog mode="date" value="2027-03-01" onChange={jest.fn()} />,
  );

  rerender(
    <DatePickerDialog mode="date" value="2027-03-01" onChange={jest.fn()} />,
  );

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it("closes Android's dialog on unmount", () => {
  render(<DatePickerDialog mode="time" value="08:00" />).unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});

describe.each([
  ['Android', DatePickerDialog, DateTimePickerAndroid.open],
  ['iOS', InlineDatePicker, DateTimePicker],
])('on %s', (_platform, Picker, nativePicker) => {
  it.each([
    ['date', '2027-03-01', '2027-03-09'],
    ['time', '08:00', '23:30'],
  ])('returns the %s that the picker shows', (mode, value, expected) => {
    const onChange = jest.fn();
    render(<Picker mode={mode} value={value} onChange={onChange} />);

    nativePicker.mock.lastCall[0].onValueChange(
      {},
      new Date(2027, 2, 9, 23, 30),
    );

    expect(onChange).toHaveBeenCalledWith(expected);
  });

  it('includes both limits in the range', () => {
    const date = '2027-03-01';

    render(
      <Picker mode="date" value={date} minimumDate={date} maximumDate={date} />,
    );

    expect(nativePicker.mock.lastCall[0]).toMatchObject({
      minimumDate: new Date(2027, 2, 1),
      value: new Date(2027, 2, 1, 12),
      maximumDate: new Date(2027, 2, 1, 23, 59),
    });
  });
});
