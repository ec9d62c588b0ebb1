import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../context/DeviceContext';
import type {LocationFailure} from '../../device/location';
import Button from '../Button';
import Column from '../layout/Column';
import Notice from './Notice';

interface Props {
  failure: LocationFailure;
  onRetry(): unknown;
}

const LocationFailureNotice: FC<Props> = ({failure, onRetry}) => {
  const {t} = useTranslation();
  const {permissions} = useDevice();
  const isPermissionFailure = failure === 'denied' || failure === 'approximate';

  return (
    <Column gap="sm">
      <Notice
        tone="warning"
        icon="map-marker-off-outline"
        title={t(`common.location.${failure}.title`)}
        message={t(`common.location.${failure}.message`)}
      />
      {isPermissionFailure && (
        <Button
          variant="tonal"
          label={t('common.openSettings')}
          onPress={permissions.openSettings}
        />
      )}
      <Button
        variant={isPermissionFailure ? 'text' : 'tonal'}
        label={t('common.tryAgain')}
        onPress={onRetry}
      />
    </Column>
  );
};

export default LocationFailureNotice;
