import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentRead} from '../../api/generated/api.schemas';
import {describeAppointment} from '../../components/appointments/describeAppointment';
import Avatar from '../../components/Avatar';
import Banner from '../../components/feedback/Banner';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import BottomSheet from '../../components/sheets/BottomSheet';
import SheetRows from '../../components/sheets/SheetRows';
import {useAppointmentRange} from '../../hooks/useAppointmentRange';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useFormatter} from '../../hooks/useFormatter';
import {useNow} from '../../hooks/useNow';
import {countMinutesBetween} from '../../utils/calendar';

/** Today's checked-in patients, by appointment time: a banner that opens their list. */
const WaitingQueue: FC<{today: string}> = ({today}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const sheet = useDisclosure();
  const now = useNow();
  const {data} = useAppointmentRange({startDate: today, endDate: today});
  const queue = data?.filter(({status}) => status === 'checked_in') ?? [];

  const getWaitMinutes = ({checkedInAt}: AppointmentRead): number =>
    Math.max(countMinutesBetween(checkedInAt ?? now, now), 0);

  const openAppointment = (appointmentId: string): void => {
    sheet.close();
    navigation.navigate('AppointmentDetail', {appointmentId});
  };

  return (
    <>
      {queue.length > 0 && (
        <Banner
          tone="info"
          icon="account-clock-outline"
          title={t('agenda.queue.waiting', {total: queue.length})}
          message={t('agenda.queue.longest', {
            minutes: Math.max(...queue.map(getWaitMinutes)),
          })}
          onPress={sheet.open}
        />
      )}
      <BottomSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('agenda.queue.title')}
        subtitle={t(
          queue.length > 0 ? 'agenda.queue.order' : 'agenda.queue.empty',
        )}>
        <SheetRows>
          {queue.map(appointment => (
            <ListRow
              key={appointment.id}
              title={appointment.patientName}
              subtitle={describeAppointment(appointment, formatter)}
              leading={<Avatar name={appointment.patientName} />}
              trailing={
                <Pill
                  tone="info"
                  icon="clock-outline"
                  label={t('common.minutes', {
                    minutes: getWaitMinutes(appointment),
                  })}
                />
              }
              onPress={() => openAppointment(appointment.id)}
            />
          ))}
        </SheetRows>
      </BottomSheet>
    </>
  );
};

export default WaitingQueue;
