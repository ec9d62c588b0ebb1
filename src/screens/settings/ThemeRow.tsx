import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import OptionSheet from '../../components/sheets/OptionSheet';
import {
  THEME_PREFERENCES,
  useThemePreference,
} from '../../context/ThemeContext';
import {useDisclosure} from '../../hooks/useDisclosure';

const ThemeRow: FC = () => {
  const {t} = useTranslation();
  const {preference, savePreference} = useThemePreference();
  const sheet = useDisclosure();

  return (
    <>
      <ListRow
        leading={<IconTile icon="theme-light-dark" />}
        title={t('settings.theme')}
        subtitle={t(`settings.themes.${preference}`)}
        onPress={sheet.open}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('settings.theme')}
        options={THEME_PREFERENCES.map(value => ({
          value,
          label: t(`settings.themes.${value}`),
        }))}
        value={preference}
        onSelect={savePreference}
      />
    </>
  );
};

export default ThemeRow;
