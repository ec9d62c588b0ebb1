import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {AppointmentRead} from '../../api/generated/api.schemas';
import AppointmentStatusPill from '../../components/appointments/AppointmentStatusPill';
import AppointmentSummary from '../../components/appointments/AppointmentSummary';
import AttendanceButton, {
  hasAttendanceAction,
} from '../../components/appointments/AttendanceButton';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/layout/Card';
import Row from '../../components/layout/Row';
import Touchable from '../../components/Touchable';
import {radii} from '../../theme/tokens';
import CountdownPill from './CountdownPill';

const NextAppointmentCard: FC<{appointment: AppointmentRead}> = ({
  appointment,
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  const openDetails = (): void =>
    navigation.navigate('MyAppointment', {appointmentId: appointment.id});

  return (
    <Card>
      <Row isJustified wraps>
        <AppText color="secondaryText">{t('home.nextAppointment')}</AppText>
        {appointment.status === 'scheduled' ? (
          <CountdownPill start={appointment.start} />
        ) : (
          <AppointmentStatusPill appointment={appointment} />
        )}
      </Row>
      <Touchable onPress={openDetails} style={styles.summary}>
        <AppointmentSummary appointment={appointment} />
      </Touchable>
      {hasAttendanceAction(appointment) ? (
        <AttendanceButton appointment={appointment} />
      ) : (
        <Button
          variant="tonal"
          label={t('home.viewDetails')}
          onPress={openDetails}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({summary: {borderRadius: radii.control}});

export default NextAppointmentCard;
