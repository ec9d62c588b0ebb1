import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Avatar from '../../../components/Avatar';
import Touchable from '../../../components/Touchable';
import {useStyles} from '../../../context/ThemeContext';
import {useFormatter} from '../../../hooks/useFormatter';
import type {Theme} from '../../../theme/theme';
import {radii, sizes, spacing} from '../../../theme/tokens';
import {getShortName} from '../../../utils/names';
import {capitalizeFirst} from '../../../utils/text';
import CompactText from '../CompactText';
import type {AgendaView} from '../useAgendaView';
import type {GridColumn} from './columns';

interface Props {
  column: GridColumn;
  view: AgendaView;
}

/** A professional, who opens their week, or a date of the week, which opens that day. */
const ColumnHeader: FC<Props> = ({column: {date, professional}, view}) => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {formatDate} = useFormatter();

  if (view.mode === 'day') {
    return (
      <Touchable
        aria-label={t('agenda.weekOf', {name: professional.name})}
        onPress={() => view.openWeek(professional)}
        style={[styles.header, styles.professional]}>
        <Avatar name={professional.name} size={28} />
        <CompactText variant="bodyStrong" style={styles.name}>
          {getShortName(professional.name)}
        </CompactText>
      </Touchable>
    );
  }
  const tone = date === view.today ? 'primary' : undefined;
  return (
    <Touchable
      aria-label={formatDate(date, 'longWeekday')}
      onPress={() => view.openDay(date)}
      style={[styles.header, styles.date, tone && styles.today]}>
      <CompactText color="secondaryText" tone={tone}>
        {capitalizeFirst(formatDate(date, 'weekday'))}
      </CompactText>
      <CompactText variant="heading" tone={tone}>
        {formatDate(date, 'day')}
      </CompactText>
    </Touchable>
  );
};

const createStyles = ({tones}: Theme) =>
  StyleSheet.create({
    header: {
      minHeight: sizes.touchTarget,
      alignItems: 'center',
      margin: 2,
      borderRadius: radii.control,
    },
    professional: {flexDirection: 'row', gap: spacing.sm},
    name: {flexShrink: 1},
    date: {justifyContent: 'center'},
    today: {backgroundColor: tones.primary.background},
  });

export default ColumnHeader;
