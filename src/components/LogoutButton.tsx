import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../context/DeviceContext';
import {useDisclosure} from '../hooks/useDisclosure';
import {listDraftKeys} from '../state/localData';
import {useAccount} from '../state/session';
import {useSessionActions} from '../state/useSessionActions';
import Button, {type ButtonProps} from './Button';
import Notice from './feedback/Notice';
import ConfirmSheet from './sheets/ConfirmSheet';

const LogoutButton: FC<Pick<ButtonProps, 'variant'>> = ({variant}) => {
  const {t} = useTranslation();
  const {keyValueStorage} = useDevice();
  const {user} = useAccount();
  const {endSession} = useSessionActions();
  const sheet = useDisclosure();
  const [draftCount, setDraftCount] = useState(0);

  const askForConfirmation = async (): Promise<void> => {
    const draftKeys = await listDraftKeys(keyValueStorage, user.id);
    setDraftCount(draftKeys.length);
    sheet.open();
  };

  return (
    <>
      <Button
        variant={variant}
        icon="logout"
        label={t('settings.signOut')}
        onPress={askForConfirmation}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('settings.signOutTitle')}
        message={t('settings.signOutMessage')}
        confirmLabel={t('settings.signOut')}
        onConfirm={() => endSession(user.id)}
        isDestructive
        worksOffline>
        {draftCount > 0 && (
          <Notice
            tone="warning"
            icon="file-edit-outline"
            message={t('settings.unsentDrafts', {count: draftCount})}
          />
        )}
      </ConfirmSheet>
    </>
  );
};

export default LogoutButton;
