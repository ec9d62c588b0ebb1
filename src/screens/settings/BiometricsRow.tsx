import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {Switch} from 'react-native-paper';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import {useBiometricSetting} from '../../hooks/useBiometricSetting';
import {useIsOnline} from '../../hooks/useIsOnline';

const BiometricsRow: FC = () => {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {isAvailable, isEnabled, isPending, enableUnlock, disableUnlock} =
    useBiometricSetting();
  // A user who removed their fingerprints must still be able to turn the lock off.
  const isSwitchable = isAvailable || isEnabled;
  const hint = t(isSwitchable ? 'unlock.settingHint' : 'unlock.notEnrolled');

  return (
    <ListRow
      leading={<IconTile icon="fingerprint" />}
      title={t('unlock.setting')}
      subtitle={isSwitchable && !isOnline ? t('common.needsConnection') : hint}
      trailing={
        <Switch
          accessibilityLabel={t('unlock.setting')}
          value={isEnabled}
          disabled={!isSwitchable || !isOnline || isPending}
          onValueChange={isEnabled ? disableUnlock : enableUnlock}
        />
      }
    />
  );
};

export default BiometricsRow;
