import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {NotificationRead} from '../../api/generated/api.schemas';
import AppText from '../../components/AppText';
import IconTile from '../../components/IconTile';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import Touchable from '../../components/Touchable';
import {useStyles} from '../../context/ThemeContext';
import {useFormatter} from '../../hooks/useFormatter';
import {useSetNotificationTarget} from '../../state/notificationTarget';
import type {Theme} from '../../theme/theme';
import {spacing} from '../../theme/tokens';
import {joinDetails} from '../../utils/text';
import {getDisplayedKind, KIND_TILES} from './notificationKinds';
import {useNotificationText} from './useNotificationText';

const DOT_SIZE = 8;

const NotificationRow: FC<{notification: NotificationRead}> = ({
  notification,
}) => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const setTarget = useSetNotificationTarget();
  const {title, description, source} = useNotificationText(notification);
  const time = useFormatter().formatTime(notification.createdAt);
  const isUnread = notification.readAt === null;

  return (
    <Touchable
      aria-label={joinDetails(
        isUnread && t('notifications.unread'),
        title,
        description,
        source,
        time,
      )}
      onPress={() => setTarget(notification)}
      style={styles.row}>
      <IconTile {...KIND_TILES[getDisplayedKind(notification)]} />
      <Column fills style={styles.texts}>
        <Row>
          <AppText
            variant={isUnread ? 'bodyStrong' : 'body'}
            style={styles.title}>
            {title}
          </AppText>
          <AppText
            variant={isUnread ? 'captionStrong' : 'caption'}
            color={isUnread ? 'primary' : 'secondaryText'}
            isTabular>
            {time}
          </AppText>
          {isUnread && <View style={styles.dot} />}
        </Row>
        <AppText variant="caption" color="secondaryText">
          {description}
        </AppText>
        {source ? (
          <AppText variant="caption" color="secondaryText">
            {source}
          </AppText>
        ) : null}
      </Column>
    </Touchable>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    texts: {gap: 2},
    title: {flex: 1},
    dot: {
      width: DOT_SIZE,
      height: DOT_SIZE,
      borderRadius: DOT_SIZE / 2,
      backgroundColor: colors.primary,
    },
  });

export default NotificationRow;
