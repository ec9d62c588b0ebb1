import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../hooks/useFormatter';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useToday} from '../../hooks/useNow';
import Banner from './Banner';

const OfflineMessage: FC<{message?: string}> = ({message}) => {
  const {t} = useTranslation();
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      title={t('common.offline.title')}
      message={message}
    />
  );
};

const CacheTimeMessage: FC<{dataUpdatedAt: number}> = ({dataUpdatedAt}) => {
  const {t} = useTranslation();
  const {formatDateTime, formatTime, getClinicDate} = useFormatter();
  const today = useToday();
  const message =
    getClinicDate(dataUpdatedAt) === today
      ? t('common.offline.savedAt', {time: formatTime(dataUpdatedAt)})
      : t('common.offline.savedOn', {date: formatDateTime(dataUpdatedAt)});
  return <OfflineMessage message={message} />;
};

const OfflineBanner: FC<{dataUpdatedAt?: number}> = ({dataUpdatedAt}) => {
  const isOnline = useIsOnline();
  if (isOnline) {
    return null;
  }
  return dataUpdatedAt ? (
    <CacheTimeMessage dataUpdatedAt={dataUpdatedAt} />
  ) : (
    <OfflineMessage />
  );
};

export default OfflineBanner;
