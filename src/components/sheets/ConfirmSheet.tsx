import type {FC, PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../Button';
import WriteButton from '../WriteButton';
import BottomSheet from './BottomSheet';

interface Props extends PropsWithChildren {
  isOpen: boolean;
  onClose(): void;
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): unknown;
  isPending?: boolean;
  isDestructive?: boolean;
  worksOffline?: boolean;
}

const ConfirmSheet: FC<Props> = ({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isPending,
  isDestructive,
  worksOffline,
  ...sheetProps
}) => {
  const {t} = useTranslation();
  const ConfirmButton = worksOffline ? Button : WriteButton;
  return (
    <BottomSheet
      {...sheetProps}
      subtitle={message}
      footer={
        <>
          <ConfirmButton
            variant={isDestructive ? 'destructive' : 'filled'}
            label={confirmLabel}
            isPending={isPending}
            onPress={onConfirm}
          />
          <Button
            variant="text"
            label={cancelLabel ?? t('common.cancel')}
            onPress={sheetProps.onClose}
          />
        </>
      }
    />
  );
};

export default ConfirmSheet;
