import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {AppointmentRead} from '../../api/generated/api.schemas';
import {describeAppointment} from '../../components/appointments/describeAppointment';
import type {StageChange} from '../../components/appointments/useStageChange';
import AppText from '../../components/AppText';
import Banner from '../../components/feedback/Banner';
import Icon from '../../components/Icon';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import BottomSheet from '../../components/sheets/BottomSheet';
import Touchable from '../../components/Touchable';
import WriteButton from '../../components/WriteButton';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useFormatter} from '../../hooks/useFormatter';
import {sizes} from '../../theme/tokens';

interface Props {
  appointments: AppointmentRead[];
  stageChange: StageChange;
}

/** A strip with the number of no-shows, which opens their list. */
const NoShows: FC<Props> = ({appointments, stageChange}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const sheet = useDisclosure();
  const title = t('flow.noShows.title', {count: appointments.length});

  const openAppointment = (appointmentId: string): void => {
    sheet.close();
    navigation.navigate('AppointmentDetail', {appointmentId});
  };

  const recordLateArrival = (appointment: AppointmentRead): void => {
    sheet.close();
    stageChange.changeStage(appointment, 'checked_in');
  };

  return (
    <>
      <Banner
        tone="error"
        icon="account-remove-outline"
        title={title}
        onPress={sheet.open}
      />
      <BottomSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={title}
        subtitle={t('flow.noShows.message')}>
        {appointments.map(appointment => (
          <Row key={appointment.id} wraps>
            <Touchable
              onPress={() => openAppointment(appointment.id)}
              style={styles.link}>
              <Column fills>
                <AppText variant="bodyStrong">
                  {appointment.patientName}
                </AppText>
                <AppText variant="caption" color="secondaryText">
                  {describeAppointment(appointment, formatter)}
                </AppText>
              </Column>
              <Icon name="chevron-right" color="secondaryText" />
            </Touchable>
            <WriteButton
              variant="tonal"
              label={t('flow.actions.arrivedLate')}
              onPress={() => recordLateArrival(appointment)}
            />
          </Row>
        ))}
      </BottomSheet>
    </>
  );
};

const styles = StyleSheet.create({
  link: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 160,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
});

export default NoShows;
