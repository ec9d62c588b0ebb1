import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useGetInboxSummary,
  useListNotificationsInfinite,
  useMarkInboxRead,
} from '../../api/generated/notifications';
import {PAGED_QUERY} from '../../api/queryClient';
import EmptyState from '../../components/feedback/EmptyState';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import PagedList from '../../components/PagedList';
import WriteButton from '../../components/WriteButton';
import {useAccountRefresh} from '../../hooks/useAccountRefresh';
import {useDayLabel} from '../../hooks/useDayLabel';
import {useWrite} from '../../hooks/useWrite';
import {useMembership} from '../../state/session';
import NotificationRow from './NotificationRow';
import PermissionCard from './PermissionCard';
import {useNotificationPermission} from './useNotificationPermission';

const NotificationsScreen: FC = () => {
  const {t} = useTranslation();
  const getDayLabel = useDayLabel();
  const audience = useMembership().role === 'patient' ? 'patient' : 'staff';
  const {status} = useNotificationPermission();
  const query = useListNotificationsInfinite(undefined, {query: PAGED_QUERY});
  const hasUnread = Boolean(useGetInboxSummary().data?.unreadCount);
  const inboxUpdate = useWrite(useMarkInboxRead());
  // The inbox can hold notifications of a membership that the session doesn't have yet.
  useAccountRefresh();

  return (
    <Screen
      header={<Header title={t('notifications.title')} />}
      dataUpdatedAt={query.dataUpdatedAt}
      footer={
        hasUnread &&
        query.data && (
          <WriteButton
            variant="tonal"
            icon="check-all"
            label={t('notifications.markAllRead')}
            isPending={inboxUpdate.isPending}
            onPress={() => inboxUpdate.submit()}
          />
        )
      }>
      <PagedList
        query={query}
        layout="rows"
        header={
          (status === 'denied' || status === 'blocked') && <PermissionCard />
        }
        getSectionTitle={({createdAt}) => getDayLabel(createdAt, 'longWeekday')}
        renderItem={notification => (
          <NotificationRow notification={notification} />
        )}
        emptyState={
          <EmptyState
            icon="bell-outline"
            title={t('notifications.empty.title')}
            message={t(`notifications.empty.${audience}`)}
          />
        }
      />
    </Screen>
  );
};

export default NotificationsScreen;
