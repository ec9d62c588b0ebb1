import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import Notice from '../../components/feedback/Notice';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import {useBiometricSetting} from '../../hooks/useBiometricSetting';

/** Offers biometric unlock once to each user of a device that supports it. */
const BiometricOffer: FC = () => {
  const {t} = useTranslation();
  const setting = useBiometricSetting();
  return (
    <ConfirmSheet
      isOpen={setting.isAvailable && setting.isUnanswered}
      onClose={setting.declineOffer}
      title={t('unlock.offer.title')}
      message={t('unlock.offer.message')}
      confirmLabel={t('unlock.offer.accept')}
      cancelLabel={t('unlock.offer.decline')}
      isPending={setting.isPending}
      onConfirm={setting.enableUnlock}>
      <Notice
        tone="primary"
        icon="fingerprint"
        message={t('unlock.offer.warning')}
      />
    </ConfirmSheet>
  );
};

export default BiometricOffer;
