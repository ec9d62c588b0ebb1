import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useLeaveWaitlist} from '../../api/generated/waitlist';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import WriteButton from '../../components/WriteButton';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useWrite} from '../../hooks/useWrite';

interface Props {
  entryId: string;
  onLeft(): void;
}

const LeaveWaitlistButton: FC<Props> = ({entryId, onLeft}) => {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const leaving = useWrite(useLeaveWaitlist(), {
    successMessage: t('waitlist.left'),
    onSuccess: onLeft,
  });

  return (
    <>
      <WriteButton
        variant="destructive"
        label={t('waitlist.leave')}
        onPress={sheet.open}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('waitlist.leaveTitle')}
        message={t('waitlist.leaveMessage')}
        confirmLabel={t('waitlist.leave')}
        isDestructive
        isPending={leaving.isPending}
        onConfirm={() => leaving.submit({entryId})}
      />
    </>
  );
};

export default LeaveWaitlistButton;
