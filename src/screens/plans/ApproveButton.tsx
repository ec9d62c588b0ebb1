import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {PlanRead} from '../../api/generated/api.schemas';
import {useApprovePlan} from '../../api/generated/plans';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import WriteButton from '../../components/WriteButton';
import {useFormatter} from '../../hooks/useFormatter';
import {useWrite} from '../../hooks/useWrite';
import {showToast} from '../../utils/toast';
import {useAudience} from './useAudience';

const ApproveButton: FC<{plan: PlanRead}> = ({plan}) => {
  const {t} = useTranslation();
  const {formatMoney} = useFormatter();
  const audience = useAudience();
  // A copy from when the sheet opened, so that a refetch cannot swap the quote being accepted.
  const [reviewedPlan, setReviewedPlan] = useState<PlanRead | null>(null);
  const quoteDocumentId = reviewedPlan?.quoteDocumentId;
  const closeSheet = (): void => setReviewedPlan(null);
  const approval = useWrite(useApprovePlan(), {
    successMessage: t(`plans.approve.${audience}.success`),
    onSuccess: closeSheet,
    onRejection: {
      quote_stale: message => {
        closeSheet();
        showToast('error', message);
      },
    },
  });

  return (
    <>
      <WriteButton
        label={t(`plans.approve.${audience}.action`)}
        onPress={() => setReviewedPlan(plan)}
      />
      {quoteDocumentId && (
        <ConfirmSheet
          isOpen
          onClose={closeSheet}
          title={t(`plans.approve.${audience}.title`)}
          message={t(`plans.approve.${audience}.message`, {
            total: formatMoney(reviewedPlan.total),
          })}
          confirmLabel={t(`plans.approve.${audience}.action`)}
          isPending={approval.isPending}
          onConfirm={() =>
            approval.submit({planId: plan.id, data: {quoteDocumentId}})
          }
        />
      )}
    </>
  );
};

export default ApproveButton;
