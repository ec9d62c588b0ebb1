import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../hooks/useFormatter';
import {useNow} from '../../hooks/useNow';
import {useAccount} from '../../state/session';
import {getDayPeriod} from '../../utils/dayPeriods';
import {getFirstName} from '../../utils/names';
import {capitalizeFirst, joinDetails} from '../../utils/text';
import AppText from '../AppText';

/** The text of a home screen's Hero. `detail` follows the date. */
const Greeting: FC<{detail?: string}> = ({detail}) => {
  const {t} = useTranslation();
  const {formatDate, formatTime} = useFormatter();
  const {user} = useAccount();
  const now = useNow();

  return (
    <>
      <AppText role="heading" variant="display" color="onHeader">
        {t(`common.greeting.${getDayPeriod(formatTime(now))}`, {
          name: getFirstName(user.displayName),
        })}
      </AppText>
      <AppText color="onHeader">
        {joinDetails(capitalizeFirst(formatDate(now, 'longWeekday')), detail)}
      </AppText>
    </>
  );
};

export default Greeting;
