import type {FC} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {PlanRead} from '../../api/generated/api.schemas';
import {useBillPlan} from '../../api/generated/plans';
import ChipGroup from '../../components/ChipGroup';
import DateField from '../../components/form/DateField';
import BottomSheet from '../../components/sheets/BottomSheet';
import WriteButton from '../../components/WriteButton';
import {useFormatter} from '../../hooks/useFormatter';
import {useToday} from '../../hooks/useNow';
import {useWrite} from '../../hooks/useWrite';
import {joinDetails} from '../../utils/text';
import CountField from './CountField';
import {parseCount} from './counts';
import InstallmentsPreview from './InstallmentsPreview';

const MAX_INSTALLMENT_COUNT = 60;
const COUNT_OPTIONS = ['1', '2', '3', '4', '6', '10', '12'].map(value => ({
  value,
  label: `${value}×`,
}));

interface Props {
  plan: PlanRead;
  onClose(): void;
}

/** Splits the plan's total into monthly titles. Open while it is mounted. */
const InstallmentsSheet: FC<Props> = ({plan, onClose}) => {
  const {t} = useTranslation();
  const {formatMoney} = useFormatter();
  const today = useToday();
  const form = useForm({
    defaultValues: {installmentCount: '1', firstDueDate: today},
  });
  const [countText, firstDueDate] = useWatch({
    control: form.control,
    name: ['installmentCount', 'firstDueDate'],
  });
  const terms = {installmentCount: Number(countText), firstDueDate};
  const billing = useWrite(useBillPlan(), {
    form,
    successMessage: t('plans.installments.success', {
      count: terms.installmentCount,
    }),
    onSuccess: onClose,
  });

  const submitForm = form.handleSubmit(() =>
    billing.submit({planId: plan.id, data: {id: billing.requestId, ...terms}}),
  );

  return (
    <BottomSheet
      isOpen
      onClose={onClose}
      title={t('plans.installments.open')}
      subtitle={joinDetails(plan.title, formatMoney(plan.total))}
      footer={
        <WriteButton
          label={t('plans.installments.submit')}
          isPending={billing.isPending}
          onPress={submitForm}
        />
      }>
      <ChipGroup
        isScrollable
        options={COUNT_OPTIONS}
        value={countText}
        onChange={text =>
          form.setValue('installmentCount', text, {shouldValidate: true})
        }
      />
      <CountField
        control={form.control}
        name="installmentCount"
        label={t('plans.installments.count')}
        icon="cash-multiple"
        maximum={MAX_INSTALLMENT_COUNT}
      />
      <DateField
        control={form.control}
        name="firstDueDate"
        mode="date"
        label={t('plans.installments.firstDueDate')}
      />
      {parseCount(countText, MAX_INSTALLMENT_COUNT) !== null && (
        <InstallmentsPreview planId={plan.id} terms={terms} />
      )}
    </BottomSheet>
  );
};

export default InstallmentsSheet;
