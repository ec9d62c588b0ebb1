import type {FC} from 'react';
import type {AppointmentRead} from '../../api/generated/api.schemas';
import Pill from '../Pill';

/** One pill for each clinical alert. The parent lays them out. */
const AlertPills: FC<Pick<AppointmentRead, 'alerts'>> = ({alerts}) =>
  alerts?.map(alert => (
    <Pill key={alert} tone="error" icon="alert" label={alert} />
  ));

export default AlertPills;
