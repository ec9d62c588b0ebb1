import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import type {Tone} from '../../theme/colors';
import {COMPACT_MAX_FONT_SCALE, sizes, spacing} from '../../theme/tokens';
import type {IconName} from '../../types/icons';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

interface Props {
  tone: Tone;
  icon: IconName;
  title: string;
  /** Follows the title on the same line. */
  message?: string;
  onPress?(): unknown;
}

/** A full-width strip below the header. */
const Banner: FC<Props> = ({tone, icon, title, message, onPress}) => {
  const {tones} = useTheme();
  const style = [styles.banner, {backgroundColor: tones[tone].background}];
  const content = (
    <>
      <Icon name={icon} size={20} tone={tone} />
      <AppText
        tone={tone}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.text}>
        <AppText variant="bodyStrong" tone={tone}>
          {title}
        </AppText>{' '}
        {message}
      </AppText>
    </>
  );
  if (!onPress) {
    return (
      <View aria-live="polite" style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
      <Icon name="chevron-right" tone={tone} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: {flex: 1},
});

export default Banner;
