import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {showToast} from '../utils/toast';

/** Returns a function that opens a `tel:`, `mailto:` or map URL in another app. */
export const useOpenUrl = (): ((url: string) => Promise<void>) => {
  const {t} = useTranslation();
  return url =>
    Linking.openURL(url).catch(() =>
      showToast('error', t('common.linkFailed')),
    );
};
