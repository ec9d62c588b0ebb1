import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {useStyles} from '../../context/ThemeContext';
import type {Theme} from '../../theme/theme';
import {radii, sizes, spacing} from '../../theme/tokens';
import type {IconName} from '../../types/icons';
import type {ToastType} from '../../utils/toast';
import AppText from '../AppText';
import Icon from '../Icon';
import Row from '../layout/Row';

const ICONS: Record<ToastType, IconName> = {
  success: 'check-circle',
  error: 'alert-circle',
  info: 'information',
};

interface ToastCardProps {
  toastType: ToastType;
  text1?: string;
  isVisible: boolean;
}

const ToastCard: FC<ToastCardProps> = ({toastType, text1, isVisible}) => {
  const styles = useStyles(createStyles);
  return (
    <Row role="alert" aria-hidden={!isVisible} gap="md" style={styles.card}>
      <Icon name={ICONS[toastType]} tone={toastType} />
      <AppText variant="bodyMedium" style={styles.message}>
        {text1}
      </AppText>
    </Row>
  );
};

const TOAST_CONFIG: ToastConfig = {
  success: props => <ToastCard {...props} toastType="success" />,
  error: props => <ToastCard {...props} toastType="error" />,
  info: props => <ToastCard {...props} toastType="info" />,
};

/** Toasts appear below the header, and taps pass through them. */
const ToastHost: FC = () => {
  const {top} = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={top + sizes.header} />;
};

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    card: {
      alignSelf: 'stretch',
      pointerEvents: 'none',
      marginHorizontal: spacing.lg,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: theme.colors.divider,
      backgroundColor: theme.colors.surface,
      boxShadow: theme.shadows.floating,
    },
    message: {flex: 1},
  });

export default ToastHost;
