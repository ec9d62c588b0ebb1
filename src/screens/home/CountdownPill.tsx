import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import Pill from '../../components/Pill';
import {useDayLabel} from '../../hooks/useDayLabel';
import {useFormatter} from '../../hooks/useFormatter';
import {useNow} from '../../hooks/useNow';
import {countDaysBetween, countMinutesBetween} from '../../utils/calendar';

const CountdownPill: FC<{start: string}> = ({start}) => {
  const {t} = useTranslation();
  const {getClinicDate} = useFormatter();
  const getDayLabel = useDayLabel();
  const now = useNow();

  const getLabel = (): string => {
    const minutes = countMinutesBetween(now, start);
    const days = countDaysBetween(getClinicDate(now), getClinicDate(start));
    if (days > 1) {
      return t('home.inDays', {days});
    }
    if (Math.abs(minutes) >= 60) {
      return getDayLabel(start);
    }
    return minutes > 0 ? t('home.inMinutes', {minutes}) : t('home.now');
  };

  return <Pill tone="primary" icon="clock-outline" label={getLabel()} />;
};

export default CountdownPill;
