import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import ConfirmSheet from '../sheets/ConfirmSheet';

/** Asks before the back button or swipe closes a screen that has unsaved input. */
const DiscardGuard: FC<{hasUnsavedInput: boolean}> = ({hasUnsavedInput}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [preventedAction, setPreventedAction] =
    useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({data}) => {
    Keyboard.dismiss();
    setPreventedAction(data.action);
  });

  if (!preventedAction) {
    return null;
  }
  return (
    <ConfirmSheet
      isOpen
      onClose={() => setPreventedAction(null)}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.keep')}
      onConfirm={() => navigation.dispatch(preventedAction)}
      isDestructive
      worksOffline
    />
  );
};

export default DiscardGuard;
