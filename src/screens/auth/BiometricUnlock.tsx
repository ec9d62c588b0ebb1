import {useMutation} from '@tanstack/react-query';
import {type FC, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/feedback/Notice';
import {useDevice} from '../../context/DeviceContext';
import {useUnlockSession} from '../../state/appLock';

/** Prompts when it appears, and again on each press. It needs no connection. */
const BiometricUnlock: FC = () => {
  const {t, i18n} = useTranslation();
  const {biometrics} = useDevice();
  const unlockSession = useUnlockSession();
  const {
    mutate: promptUser,
    data: result,
    isPending,
  } = useMutation({
    // At launch, `t` is still bound to the language from before the user's was applied.
    mutationFn: () =>
      biometrics.verifyUser({
        title: i18n.t('unlock.prompt'),
        cancelLabel: i18n.t('unlock.usePassword'),
      }),
    onSuccess: outcome => outcome === 'verified' && unlockSession(),
  });

  useEffect(() => promptUser(), [promptUser]);

  return (
    <>
      <Button
        variant="tonal"
        icon="fingerprint"
        label={t('unlock.action')}
        isPending={isPending}
        onPress={promptUser}
      />
      {(result === 'failed' || result === 'unavailable') && (
        <Notice
          tone="warning"
          icon="fingerprint-off"
          title={t(`unlock.failures.${result}`)}
          message={t('unlock.passwordHint')}
        />
      )}
    </>
  );
};

export default BiometricUnlock;
