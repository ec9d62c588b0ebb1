import {useTranslation} from 'react-i18next';
import {findSupportedLocale, type Locale} from '../i18n/locales';

export const useLocale = (): Locale =>
  findSupportedLocale([useTranslation().i18n.language]);
