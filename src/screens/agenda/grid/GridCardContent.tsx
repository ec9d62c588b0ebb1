import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import type {AppointmentRead} from '../../../api/generated/api.schemas';
import {
  APPOINTMENT_TONES,
  getDisplayStatus,
} from '../../../components/appointments/appointmentStatus';
import Icon from '../../../components/Icon';
import Row from '../../../components/layout/Row';
import Touchable from '../../../components/Touchable';
import {useTheme} from '../../../context/ThemeContext';
import {useFormatter} from '../../../hooks/useFormatter';
import {getFirstName} from '../../../utils/names';
import {joinDetails} from '../../../utils/text';
import CompactText from '../CompactText';
import {STATUS_ICONS} from '../statusIcons';
import {cardStyles, NARROW_CARD_WIDTH} from './cardStyles';
import type {Size} from './geometry';

const THREE_LINE_HEIGHT = 60;

interface Props extends Size {
  appointment: AppointmentRead;
  isDragged: boolean;
}

const GridCardContent: FC<Props> = ({
  appointment,
  width,
  height,
  isDragged,
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {tones} = useTheme();
  const {formatDateTime} = useFormatter();
  const {fontScale} = useWindowDimensions();
  const {id, patientName, professionalName, service, start} = appointment;
  const alerts = appointment.alerts ?? [];
  const tone = APPOINTMENT_TONES[appointment.status];
  const status = getDisplayStatus(appointment);
  const statusLabel = t(`appointments.status.${status}`);
  const isNarrow = width < NARROW_CARD_WIDTH;
  const alertIcon = alerts.length > 0 && (
    <Icon name="alert" size={14} tone="error" />
  );

  return (
    <Touchable
      aria-label={joinDetails(
        patientName,
        formatDateTime(start, 'weekday'),
        service,
        professionalName,
        statusLabel,
        ...alerts,
      )}
      disabled={isDragged}
      onPress={() =>
        navigation.navigate('AppointmentDetail', {appointmentId: id})
      }
      style={[
        cardStyles.card,
        isNarrow && cardStyles.narrowCard,
        isDragged && styles.dragged,
        {backgroundColor: tones[tone].background},
      ]}>
      <Row gap="xs">
        <CompactText
          variant="captionStrong"
          tone={tone}
          style={[styles.text, status === 'cancelled' && styles.cancelled]}>
          {isNarrow ? getFirstName(patientName) : patientName}
        </CompactText>
        {!isNarrow && alertIcon}
      </Row>
      {!isNarrow && height >= THREE_LINE_HEIGHT * fontScale && (
        <CompactText tone={tone}>{service}</CompactText>
      )}
      <Row gap="xs">
        <Icon name={STATUS_ICONS[status]} size={14} tone={tone} />
        {isNarrow ? (
          alertIcon
        ) : (
          <CompactText tone={tone} style={styles.text}>
            {statusLabel}
          </CompactText>
        )}
      </Row>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  dragged: {opacity: 0.4},
  text: {flexShrink: 1},
  cancelled: {textDecorationLine: 'line-through'},
});

export default GridCardContent;
