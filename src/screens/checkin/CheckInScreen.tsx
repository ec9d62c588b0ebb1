import {type FC, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../components/feedback/EmptyState';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import WriteButton from '../../components/WriteButton';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {ScreenProps} from '../../types/navigation';
import CameraPermissionView from './CameraPermissionView';
import CodeSheet from './CodeSheet';
import QrCheckIn from './QrCheckIn';
import {useCameraPermission} from './useCameraPermission';

const CheckInScreen: FC<ScreenProps<'CheckIn'>> = ({route}) => {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const codeSheet = useDisclosure();
  const permission = useCameraPermission();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const cameraStatus = hasCameraFailed ? 'unavailable' : permission.status;

  const renderBody = (): ReactNode => {
    if (!isOnline) {
      return (
        <ScrollContent>
          <EmptyState
            tone="warning"
            icon="cloud-off-outline"
            title={t('common.needsConnection')}
            message={t('checkin.offline')}
          />
        </ScrollContent>
      );
    }
    if (cameraStatus !== 'granted') {
      return (
        <CameraPermissionView
          status={cameraStatus ?? 'pending'}
          onRequest={permission.requestPermission}
        />
      );
    }
    return (
      <QrCheckIn
        initialAppointmentId={route.params.appointmentId}
        isPaused={codeSheet.isOpen}
        onCameraError={() => setHasCameraFailed(true)}
      />
    );
  };

  return (
    <Screen
      header={<Header title={t('checkin.title')} />}
      footer={
        <WriteButton
          variant={cameraStatus === 'granted' ? 'tonal' : 'filled'}
          icon="keyboard-outline"
          label={t('checkin.code.open')}
          onPress={codeSheet.open}
        />
      }>
      {renderBody()}
      {codeSheet.isOpen && <CodeSheet onClose={codeSheet.close} />}
    </Screen>
  );
};

export default CheckInScreen;
