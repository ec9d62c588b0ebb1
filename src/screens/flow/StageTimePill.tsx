import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentStatus} from '../../api/generated/api.schemas';
import Pill from '../../components/Pill';
import {useFormatter} from '../../hooks/useFormatter';
import {useNow} from '../../hooks/useNow';
import {countMinutesBetween} from '../../utils/calendar';

const LONG_WAIT_MINUTES = 10;

interface Props {
  status: AppointmentStatus;
  enteredAt: string;
}

/** How long the patient has been in their stage, or when they finished. */
const StageTimePill: FC<Props> = ({status, enteredAt}) => {
  const {t} = useTranslation();
  const {formatTime} = useFormatter();
  const minutes = Math.max(countMinutesBetween(enteredAt, useNow()), 0);
  if (status === 'finished') {
    return (
      <Pill
        tone="success"
        icon="check"
        label={t('flow.finishedAt', {time: formatTime(enteredAt)})}
      />
    );
  }
  const isWaiting = status === 'checked_in';
  return (
    <Pill
      tone={isWaiting && minutes >= LONG_WAIT_MINUTES ? 'warning' : 'neutral'}
      icon={isWaiting ? 'clock-outline' : 'timer-outline'}
      label={t('common.minutes', {minutes})}
    />
  );
};

export default StageTimePill;
