import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import type {ClockStatusRead} from '../../api/generated/api.schemas';
import AppText from '../../components/AppText';
import {useTheme} from '../../context/ThemeContext';
import {useNow} from '../../hooks/useNow';
import {COMPACT_MAX_FONT_SCALE} from '../../theme/tokens';
import {countMinutesBetween} from '../../utils/calendar';
import {useUnitFormatter} from './useUnitFormatter';

const SIZE = 196;
const STROKE_WIDTH = 12;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};
const FULL_RING_MINUTES = 8 * 60;

/** Today's hours, including the shift in progress. */
const WorkedTimeRing: FC<{status: ClockStatusRead}> = ({status}) => {
  const {t} = useTranslation();
  const {colors, tones} = useTheme();
  const {formatDuration} = useUnitFormatter();
  const now = useNow();
  const shiftStart =
    status.nextKind === 'out' && !status.isClockOutOverdue
      ? status.lastCountedAt
      : null;
  const minutes =
    status.completedMinutes +
    Math.max(countMinutesBetween(shiftStart ?? now, now), 0);

  return (
    <View accessible style={styles.ring}>
      <View style={styles.circles}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} stroke={tones.primary.background} />
          {minutes > 0 && (
            <Circle
              {...CIRCLE}
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={[
                (CIRCUMFERENCE * minutes) / FULL_RING_MINUTES,
                CIRCUMFERENCE,
              ]}
            />
          )}
        </Svg>
      </View>
      <AppText variant="hero" isTabular maxFontSizeMultiplier={1}>
        {formatDuration(minutes)}
      </AppText>
      <AppText
        color="secondaryText"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {t('timeclock.workedToday')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // An SVG circle starts at its right, and the progress at the top.
  circles: {position: 'absolute', transform: [{rotate: '-90deg'}]},
});

export default WorkedTimeRing;
