import type {FC} from 'react';
import type {AppointmentRead} from '../../api/generated/api.schemas';
import {useDayLabel} from '../../hooks/useDayLabel';
import AppText from '../AppText';
import Card from '../layout/Card';
import Row from '../layout/Row';
import AppointmentStatusPill from './AppointmentStatusPill';
import AppointmentSummary from './AppointmentSummary';

const AppointmentSummaryCard: FC<{appointment: AppointmentRead}> = ({
  appointment,
}) => {
  const getDayLabel = useDayLabel();
  return (
    <Card>
      <Row isJustified wraps>
        <AppText color="secondaryText">
          {getDayLabel(appointment.start, 'longWeekday')}
        </AppText>
        <AppointmentStatusPill appointment={appointment} />
      </Row>
      <AppointmentSummary appointment={appointment} />
    </Card>
  );
};

export default AppointmentSummaryCard;
