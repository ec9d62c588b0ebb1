import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/feedback/EmptyState';
import ScrollContent from '../../components/layout/ScrollContent';
import {useDevice} from '../../context/DeviceContext';
import type {PermissionStatus} from '../../device/permissions';

interface Props {
  status: Exclude<PermissionStatus, 'granted'> | 'pending';
  onRequest(): unknown;
}

/** Says why the camera is needed, and how to allow it. */
const CameraPermissionView: FC<Props> = ({status, onRequest}) => {
  const {t} = useTranslation();
  const {permissions} = useDevice();
  const isPending = status === 'pending';
  return (
    <ScrollContent>
      <EmptyState
        tone={isPending ? 'primary' : 'warning'}
        icon={isPending ? 'qrcode-scan' : 'camera-off-outline'}
        title={t(`checkin.camera.${status}.title`)}
        message={t(`checkin.camera.${status}.message`)}>
        {status === 'denied' && (
          <Button
            variant="tonal"
            label={t('checkin.camera.allow')}
            onPress={onRequest}
          />
        )}
        {status === 'blocked' && (
          <Button
            variant="tonal"
            label={t('common.openSettings')}
            onPress={permissions.openSettings}
          />
        )}
      </EmptyState>
    </ScrollContent>
  );
};

export default CameraPermissionView;
