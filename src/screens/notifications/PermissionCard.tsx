import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/feedback/Notice';
import Card from '../../components/layout/Card';
import {useDevice} from '../../context/DeviceContext';
import {useNotificationPermission} from './useNotificationPermission';

const PermissionCard: FC = () => {
  const {t} = useTranslation();
  const {permissions} = useDevice();
  const {status, requestPermission} = useNotificationPermission();

  // Android reveals a blocked permission only when it is requested.
  const enableNotifications = async (): Promise<void> => {
    if ((await requestPermission()) === 'blocked') {
      await permissions.openSettings();
    }
  };

  return (
    <Card>
      <Notice
        tone="warning"
        icon="bell-off-outline"
        title={t('notifications.permission.title')}
        message={t('notifications.permission.message')}
      />
      <Button
        variant="tonal"
        label={t(
          status === 'blocked'
            ? 'common.openSettings'
            : 'notifications.permission.enable',
        )}
        onPress={enableNotifications}
      />
    </Card>
  );
};

export default PermissionCard;
