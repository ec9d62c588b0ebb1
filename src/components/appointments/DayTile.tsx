import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {DayAvailability} from '../../api/generated/api.schemas';
import {useStyles} from '../../context/ThemeContext';
import {useFormatter} from '../../hooks/useFormatter';
import type {Theme} from '../../theme/theme';
import {COMPACT_MAX_FONT_SCALE, radii, spacing} from '../../theme/tokens';
import {capitalizeFirst} from '../../utils/text';
import AppText from '../AppText';
import Touchable from '../Touchable';

interface Props {
  day: DayAvailability;
  isSelected: boolean;
  onPress(): void;
}

const DayTile: FC<Props> = ({day, isSelected, onPress}) => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {formatDate} = useFormatter();
  const hasSlots = day.slots.length > 0;
  const unavailableLabel = t(
    day.isWorkingDay ? 'booking.full' : 'booking.closed',
  );
  const availability = hasSlots
    ? t('booking.freeSlots', {count: day.slots.length})
    : unavailableLabel;
  const textProps = {
    color: isSelected ? 'onPrimary' : 'text',
    tone: hasSlots ? undefined : 'neutral',
    isCentered: true,
    maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
  } as const;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDate(day.date, 'longWeekday')}, ${availability}`}
      disabled={!hasSlots}
      onPress={onPress}
      style={[
        styles.tile,
        !hasSlots && styles.unavailable,
        isSelected && styles.selected,
      ]}>
      <AppText {...textProps} variant="caption">
        {capitalizeFirst(formatDate(day.date, 'weekday'))}
      </AppText>
      <AppText {...textProps} variant="title">
        {formatDate(day.date, 'day')}
      </AppText>
      <AppText {...textProps} variant="caption">
        {availability}
      </AppText>
    </Touchable>
  );
};

const createStyles = ({colors, tones}: Theme) =>
  StyleSheet.create({
    tile: {
      flex: 1,
      alignSelf: 'stretch',
      paddingVertical: spacing.sm,
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: colors.divider,
    },
    unavailable: {backgroundColor: tones.neutral.background},
    selected: {borderColor: colors.primary, backgroundColor: colors.primary},
  });

export default DayTile;
