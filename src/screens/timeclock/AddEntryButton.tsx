import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {TimesheetRead} from '../../api/generated/api.schemas';
import WriteButton from '../../components/WriteButton';

const AddEntryButton: FC<{timesheet: TimesheetRead; date?: string}> = ({
  timesheet: {userId, userName, days},
  date,
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const shifts = days.find(day => day.date === date)?.shifts;
  const kind = shifts?.some(({flag}) => flag === 'missing_in') ? 'in' : 'out';
  return (
    <WriteButton
      icon="plus"
      label={t('timeclock.correction.title')}
      onPress={() =>
        navigation.navigate('ClockCorrection', {userId, userName, date, kind})
      }
    />
  );
};

export default AddEntryButton;
