import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {AppointmentRead} from '../../api/generated/api.schemas';
import {useStyles} from '../../context/ThemeContext';
import {useFormatter} from '../../hooks/useFormatter';
import type {Theme} from '../../theme/theme';
import {spacing} from '../../theme/tokens';
import AppText from '../AppText';
import Card from '../layout/Card';
import Column from '../layout/Column';
import Row from '../layout/Row';
import AppointmentStatusPill from './AppointmentStatusPill';

/** With less room than this for the texts, the status wraps below them. */
const MIN_TEXT_WIDTH = 124;

interface Props extends PropsWithChildren {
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
  children,
}) => {
  const styles = useStyles(createStyles);
  const {formatTime} = useFormatter();
  const {fontScale} = useWindowDimensions();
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
      <Column fills gap="sm" style={styles.details}>
        <Row gap="xs" wraps>
          <View style={[styles.texts, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption" color="secondaryText">
              {subtitle}
            </AppText>
          </View>
          <AppointmentStatusPill appointment={appointment} />
        </Row>
        {children}
      </Column>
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
    details: {justifyContent: 'center'},
    texts: {flexGrow: 1, flexShrink: 1},
  });

export default AppointmentCard;
