import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useGetInboxSummary} from '../../api/generated/notifications';
import {useStyles} from '../../context/ThemeContext';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import type {Theme} from '../../theme/theme';
import {radii, spacing} from '../../theme/tokens';
import AppText from '../AppText';
import IconButton from '../IconButton';

const MAX_BADGE_COUNT = 9;

const NotificationBell: FC = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const {data, refetch} = useGetInboxSummary();
  const unreadCount = data?.unreadCount ?? 0;
  useRefetchOnFocus(refetch);

  return (
    <View>
      <IconButton
        icon="bell-outline"
        color="onHeader"
        label={t('notifications.bell', {count: unreadCount})}
        onPress={() => navigation.navigate('Notifications')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText
            variant="captionStrong"
            color="surface"
            isCentered
            maxFontSizeMultiplier={1}>
            {unreadCount > MAX_BADGE_COUNT
              ? `${MAX_BADGE_COUNT}+`
              : unreadCount}
          </AppText>
        </View>
      )}
    </View>
  );
};

const createStyles = ({colors, tones}: Theme) =>
  StyleSheet.create({
    badge: {
      position: 'absolute',
      top: 2,
      right: 1,
      minWidth: 20,
      paddingHorizontal: spacing.xs,
      borderRadius: radii.pill,
      borderWidth: 2,
      borderColor: colors.header,
      backgroundColor: tones.error.text,
      pointerEvents: 'none',
    },
  });

export default NotificationBell;
