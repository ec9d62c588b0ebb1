import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import Logo from '../components/Logo';
import {useStyles} from '../context/ThemeContext';
import {useIsAppActive} from '../state/appLock';
import type {Theme} from '../theme/theme';

/** Hides the screens from iOS's app switcher. On Android, MainActivity disables the snapshot. */
const PrivacyCover: FC = () => {
  const styles = useStyles(createStyles);
  const isAppActive = useIsAppActive();
  if (isAppActive) {
    return null;
  }
  return (
    <View
      role="img"
      aria-label="Prontia"
      style={[StyleSheet.absoluteFill, styles.cover]}>
      <Logo size={96} />
    </View>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    cover: {
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.header,
    },
  });

export default PrivacyCover;
