import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import type {AppointmentRead} from '../../api/generated/api.schemas';
import {useStyles} from '../../context/ThemeContext';
import {useFormatter} from '../../hooks/useFormatter';
import type {Theme} from '../../theme/theme';
import {spacing} from '../../theme/tokens';
import AppText from '../AppText';
import Card from '../layout/Card';
import Row from '../layout/Row';
import AppointmentStatusPill from './AppointmentStatusPill';

interface Props {
  appointment: AppointmentRead;
  /** Under the start time: the day or the duration. */
  timeCaption: string;
  title: string;
  subtitle: string;
  onPress?(): unknown;
}

const AppointmentCard: FC<Props> = ({
  appointment,
  timeCaption,
  title,
  subtitle,
  onPress,
}) => {
  const styles = useStyles(createStyles);
  const {formatTime} = useFormatter();
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.time}>
        <AppText variant="heading" isTabular>
          {formatTime(appointment.start)}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {timeCaption}
        </AppText>
      </View>
      <Row gap="xs" wraps style={styles.details}>
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        </View>
        <AppointmentStatusPill appointment={appointment} />
      </Row>
    </Card>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    card: {flexDirection: 'row', paddingVertical: spacing.md, paddingLeft: 0},
    time: {
      minWidth: 78,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
      borderRightWidth: 1,
      borderRightColor: colors.divider,
    },
    details: {flex: 1},
    // On a narrow screen, the status wraps below the texts.
    texts: {flexGrow: 1, flexShrink: 1, flexBasis: 124},
  });

export default AppointmentCard;
