import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useLocale} from '../hooks/useLocale';
import {LANGUAGE_NAMES, type Locale, LOCALES} from '../i18n/locales';
import OptionSheet from './sheets/OptionSheet';

const OPTIONS = LOCALES.map(locale => ({
  value: locale,
  label: LANGUAGE_NAMES[locale],
}));

interface Props {
  isOpen: boolean;
  onClose(): void;
  onSelect(locale: Locale): unknown;
}

const LanguageSheet: FC<Props> = props => {
  const {t} = useTranslation();
  const locale = useLocale();
  return (
    <OptionSheet
      {...props}
      title={t('settings.language')}
      options={OPTIONS}
      value={locale}
    />
  );
};

export default LanguageSheet;
