import {useTranslation} from 'react-i18next';
import {useUpdateUser} from '../api/generated/accounts';
import {useDevice} from '../context/DeviceContext';
import {isLockEnabled, useBiometricOptIns} from '../state/appLock';
import {useAccount} from '../state/session';
import {useSessionActions} from '../state/useSessionActions';
import {showToast} from '../utils/toast';
import {useDeviceQuery} from './useDeviceQuery';
import {useWrite} from './useWrite';

interface BiometricSetting {
  isAvailable: boolean;
  isEnabled: boolean;
  /** True until the user accepts or declines on this device. */
  isUnanswered: boolean;
  isPending: boolean;
  enableUnlock(): Promise<void>;
  disableUnlock(): Promise<void>;
  declineOffer(): Promise<void>;
}

export const useBiometricSetting = (): BiometricSetting => {
  const {t} = useTranslation();
  const {biometrics} = useDevice();
  const {user} = useAccount();
  const {updateAccount} = useSessionActions();
  const {optIns, saveOptIn} = useBiometricOptIns();
  const availability = useDeviceQuery('biometrics', biometrics.isAvailable);
  const userUpdate = useWrite(useUpdateUser(), {
    onSuccess: account => {
      updateAccount(account);
      return saveOptIn(user.id, account.user.biometricEnabled);
    },
  });

  const enableUnlock = async (): Promise<void> => {
    const result = await biometrics.verifyUser({
      title: t('unlock.enablePrompt'),
      cancelLabel: t('common.cancel'),
    });
    if (result === 'cancelled') {
      return;
    }
    if (result !== 'verified') {
      showToast('error', t(`unlock.failures.${result}`));
    } else if (await userUpdate.submit({data: {biometricEnabled: true}})) {
      showToast('success', t('unlock.enabled'));
    }
  };

  return {
    isAvailable: availability.data ?? false,
    isEnabled: isLockEnabled(user, optIns),
    isUnanswered: !(user.id in optIns),
    isPending: userUpdate.isPending,
    enableUnlock,
    async disableUnlock() {
      await userUpdate.submit({data: {biometricEnabled: false}});
    },
    declineOffer: () => saveOptIn(user.id, false),
  };
};
