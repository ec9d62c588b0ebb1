import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {type FC, useEffect, useEffectEvent} from 'react';
import type {DatePickerProps} from '../views';
import {convertFromNativeDate, convertToNativeDates} from './pickerDates';

/** Android's picker. The library's component would reset the dialog on each render. */
const DatePickerDialog: FC<DatePickerProps> = props => {
  const {mode, onChange, onDismiss} = props;

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...convertToNativeDates(props),
      is24Hour: true,
      onValueChange: (_event, date) =>
        onChange(convertFromNativeDate(mode, date)),
      onDismiss,
      onError: () => onDismiss(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
};

export default DatePickerDialog;
