import type {ReactNode} from 'react';
import type {FieldPath, FieldValues} from 'react-hook-form';
import type {DatePickerProps} from '../../device/views';
import {useDayLabel} from '../../hooks/useDayLabel';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useToday} from '../../hooks/useNow';
import DatePickerSheet from '../sheets/DatePickerSheet';
import type {FieldProps} from './fieldProps';
import PickerInput from './PickerInput';
import {useChoiceField} from './useChoiceField';

const DEFAULT_TIME = '08:00';

/** Holds a `YYYY-MM-DD` date or an `HH:mm` time, according to `mode`. */
const DateField = <Values extends FieldValues, Name extends FieldPath<Values>>({
  label,
  hint,
  mode,
  minimumDate,
  maximumDate,
  ...fieldProps
}: FieldProps<Values, Name> &
  Pick<DatePickerProps, 'mode' | 'minimumDate' | 'maximumDate'>): ReactNode => {
  const {value, onChange, error, attachView} = useChoiceField(fieldProps);
  const getDayLabel = useDayLabel();
  const today = useToday();
  const picker = useDisclosure();
  const isDate = mode === 'date';

  return (
    <>
      <PickerInput
        ref={attachView}
        label={label}
        icon={isDate ? 'calendar-blank-outline' : 'clock-outline'}
        text={isDate && value ? getDayLabel(value, 'longWeekday') : value}
        hint={hint}
        error={error}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <DatePickerSheet
          mode={mode}
          label={label}
          value={value || (isDate ? today : DEFAULT_TIME)}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={onChange}
          onClose={picker.close}
        />
      )}
    </>
  );
};

export default DateField;
