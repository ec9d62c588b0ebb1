import type {FC} from 'react';
import type {DatePickerProps} from '../../../src/device/views';

const FakeDatePicker: FC<DatePickerProps> = ({
  mode,
  value,
  label,
  minimumDate,
  maximumDate,
  isDark,
  onChange,
}) => (
  <input
    type={mode}
    aria-label={label}
    defaultValue={value}
    min={minimumDate}
    max={maximumDate}
    required
    onChange={({target}) => target.validity.valid && onChange(target.value)}
    style={{
      padding: 14,
      border: '1px solid #7c8f95',
      borderRadius: 12,
      font: '16px Inter-Regular',
      colorScheme: isDark ? 'dark' : 'light',
    }}
  />
);

export default FakeDatePicker;
