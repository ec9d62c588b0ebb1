import DateTimePicker from '@react-native-community/datetimepicker';
import type {FC} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import type {DatePickerProps} from '../views';
import {convertFromNativeDate, convertToNativeDates} from './pickerDates';

/** The calendar does not shrink below 320 points, and a sheet has margins. */
const MIN_CALENDAR_WINDOW_WIDTH = 360;

/** iOS's picker. */
const InlineDatePicker: FC<DatePickerProps> = props => {
  const {mode, label, languageTag, isDark, accentColor, onChange} = props;
  const {width} = useWindowDimensions();
  const isCalendar = mode === 'date' && width >= MIN_CALENDAR_WINDOW_WIDTH;
  return (
    <DateTimePicker
      {...convertToNativeDates(props)}
      accessibilityLabel={label}
      display={isCalendar ? 'inline' : 'spinner'}
      locale={languageTag}
      themeVariant={isDark ? 'dark' : 'light'}
      accentColor={accentColor}
      onValueChange={(_event, date) =>
        onChange(convertFromNativeDate(mode, date))
      }
      style={styles.picker}
    />
  );
};

const styles = StyleSheet.create({picker: {alignSelf: 'center'}});

export default InlineDatePicker;
