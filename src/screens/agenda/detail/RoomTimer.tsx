import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentRead} from '../../../api/generated/api.schemas';
import AppText from '../../../components/AppText';
import Card from '../../../components/layout/Card';
import Column from '../../../components/layout/Column';
import Row from '../../../components/layout/Row';
import Pill from '../../../components/Pill';
import ProgressBar from '../../../components/ProgressBar';
import {useNow} from '../../../hooks/useNow';
import {countMinutesBetween, MINUTE_MS} from '../../../utils/calendar';
import {formatElapsedTime, SECOND_MS} from './elapsedTime';

interface Props {
  appointment: AppointmentRead;
  inRoomAt: string;
}

const RoomTimer: FC<Props> = ({appointment, inRoomAt}) => {
  const {t} = useTranslation();
  const elapsedMs = Math.max(useNow(SECOND_MS) - Date.parse(inRoomAt), 0);
  const plannedMinutes = countMinutesBetween(
    appointment.start,
    appointment.end,
  );
  const overrunMinutes = Math.floor(elapsedMs / MINUTE_MS) - plannedMinutes;

  return (
    <Card>
      <Row isJustified wraps>
        <Column>
          <AppText variant="caption" color="secondaryText">
            {t('agenda.timer.title')}
          </AppText>
          <AppText role="timer" variant="hero" isTabular>
            {formatElapsedTime(elapsedMs)}
          </AppText>
        </Column>
        {overrunMinutes > 0 ? (
          <Pill
            tone="error"
            icon="timer-alert-outline"
            label={t('agenda.timer.overrun', {minutes: overrunMinutes})}
          />
        ) : (
          <Pill
            tone="neutral"
            icon="timer-outline"
            label={t('agenda.timer.planned', {minutes: plannedMinutes})}
          />
        )}
      </Row>
      <ProgressBar
        label={t('agenda.timer.title')}
        progress={Math.min(elapsedMs / MINUTE_MS / plannedMinutes, 1)}
      />
    </Card>
  );
};

export default RoomTimer;
