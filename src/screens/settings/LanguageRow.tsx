import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useUpdateUser} from '../../api/generated/accounts';
import IconTile from '../../components/IconTile';
import LanguageSheet from '../../components/LanguageSheet';
import ListRow from '../../components/ListRow';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useLocale} from '../../hooks/useLocale';
import {useWrite} from '../../hooks/useWrite';
import {LANGUAGE_NAMES} from '../../i18n/locales';
import {useSessionActions} from '../../state/useSessionActions';

const LanguageRow: FC = () => {
  const {t} = useTranslation();
  const activeLocale = useLocale();
  const {updateAccount} = useSessionActions();
  const sheet = useDisclosure();
  const userUpdate = useWrite(useUpdateUser(), {onSuccess: updateAccount});

  return (
    <>
      <ListRow
        leading={<IconTile icon="web" />}
        title={t('settings.language')}
        subtitle={LANGUAGE_NAMES[activeLocale]}
        onPress={sheet.open}
      />
      <LanguageSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onSelect={locale => userUpdate.submit({data: {locale}})}
      />
    </>
  );
};

export default LanguageRow;
