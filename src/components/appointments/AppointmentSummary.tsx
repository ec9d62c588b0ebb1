import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {AppointmentRead} from '../../api/generated/api.schemas';
import {useStyles} from '../../context/ThemeContext';
import {useFormatter} from '../../hooks/useFormatter';
import type {Theme} from '../../theme/theme';
import {radii, spacing} from '../../theme/tokens';
import {countMinutesBetween} from '../../utils/calendar';
import {joinDetails} from '../../utils/text';
import AppText from '../AppText';
import Column from '../layout/Column';
import Row from '../layout/Row';

interface Props {
  appointment: Pick<
    AppointmentRead,
    'start' | 'end' | 'service' | 'professionalName'
  >;
}

/** A date tile beside the time, the service and the professional. */
const AppointmentSummary: FC<Props> = ({appointment}) => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {formatDate, formatTime} = useFormatter();
  const {start, end, service, professionalName} = appointment;

  return (
    <Row gap="md">
      <View style={styles.dateTile}>
        <AppText variant="captionStrong" tone="primary">
          {formatDate(start, 'shortMonth').toUpperCase()}
        </AppText>
        <AppText variant="title" tone="primary">
          {formatDate(start, 'day')}
        </AppText>
      </View>
      <Column fills>
        <AppText variant="title">
          {joinDetails(formatTime(start), service)}
        </AppText>
        <AppText color="secondaryText">
          {joinDetails(
            professionalName,
            t('common.minutes', {minutes: countMinutesBetween(start, end)}),
          )}
        </AppText>
      </Column>
    </Row>
  );
};

const createStyles = ({tones}: Theme) =>
  StyleSheet.create({
    dateTile: {
      minWidth: 50,
      alignItems: 'center',
      padding: spacing.sm,
      borderRadius: radii.control,
      backgroundColor: tones.primary.background,
    },
  });

export default AppointmentSummary;
