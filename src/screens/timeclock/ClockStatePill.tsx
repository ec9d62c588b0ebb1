import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {ClockStatusRead} from '../../api/generated/api.schemas';
import Pill from '../../components/Pill';
import {useFormatter} from '../../hooks/useFormatter';

const ClockStatePill: FC<{status: ClockStatusRead}> = ({
  status: {isClockOutOverdue, lastCountedAt, nextKind},
}) => {
  const {t} = useTranslation();
  const {formatTime} = useFormatter();
  if (isClockOutOverdue) {
    return (
      <Pill
        tone="warning"
        icon="alert-outline"
        label={t('timeclock.flags.missing_out')}
      />
    );
  }
  if (lastCountedAt && nextKind === 'out') {
    return (
      <Pill
        tone="success"
        icon="check"
        label={t('timeclock.clockedInSince', {time: formatTime(lastCountedAt)})}
      />
    );
  }
  return <Pill tone="neutral" label={t('timeclock.offTheClock')} />;
};

export default ClockStatePill;
