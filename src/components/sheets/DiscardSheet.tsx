import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import ConfirmSheet from './ConfirmSheet';

interface Props {
  isOpen: boolean;
  onClose(): void;
  onConfirm(): void;
}

/** Asks before unsaved input is discarded. */
const DiscardSheet: FC<Props> = props => {
  const {t} = useTranslation();

  return (
    <ConfirmSheet
      {...props}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.keep')}
      isDestructive
      worksOffline
    />
  );
};

export default DiscardSheet;
