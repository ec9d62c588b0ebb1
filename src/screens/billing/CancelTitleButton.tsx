import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {TitleRead} from '../../api/generated/api.schemas';
import {useCancelTitle} from '../../api/generated/billing';
import Notice from '../../components/feedback/Notice';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import WriteButton from '../../components/WriteButton';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useFormatter} from '../../hooks/useFormatter';
import {useWrite} from '../../hooks/useWrite';

const CancelTitleButton: FC<{title: TitleRead}> = ({title}) => {
  const {t} = useTranslation();
  const {formatMoney} = useFormatter();
  const sheet = useDisclosure();
  const cancellation = useWrite(useCancelTitle(), {
    successMessage: t('billing.cancellation.done'),
    onSuccess: sheet.close,
  });

  return (
    <>
      <WriteButton
        variant="destructive"
        icon="cancel"
        label={t('billing.cancellation.confirm')}
        onPress={sheet.open}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('billing.cancellation.title')}
        message={t('billing.cancellation.message', {
          name: title.patientName,
          amount: formatMoney(title.balance),
        })}
        confirmLabel={t('billing.cancellation.confirm')}
        cancelLabel={t('billing.cancellation.keep')}
        isDestructive
        isPending={cancellation.isPending}
        onConfirm={() => cancellation.submit({titleId: title.id})}>
        {title.slipLine ? (
          <Notice
            tone="warning"
            icon="barcode"
            message={t('billing.cancellation.slipHint')}
          />
        ) : null}
      </ConfirmSheet>
    </>
  );
};

export default CancelTitleButton;
