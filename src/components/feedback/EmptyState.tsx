import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import type {Tone} from '../../theme/colors';
import {spacing} from '../../theme/tokens';
import type {IconName} from '../../types/icons';
import AppText from '../AppText';
import Icon from '../Icon';

const CIRCLE_SIZE = 112;

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
}

/** A centred icon and message, with any actions as children. Also for errors and success. */
const EmptyState: FC<Props> = ({
  icon,
  title,
  message,
  tone = 'primary',
  children,
}) => {
  const {tones} = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.circle, {backgroundColor: tones[tone].background}]}>
        <Icon name={icon} size={52} tone={tone} />
      </View>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="secondaryText" isCentered style={styles.message}>
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    marginBottom: spacing.md,
    borderRadius: CIRCLE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  message: {maxWidth: 320},
  actions: {
    minWidth: 200,
    maxWidth: '100%',
    gap: spacing.sm,
    marginTop: spacing.md,
  },
});

export default EmptyState;
