import type {FC} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useCreateTitle} from '../../api/generated/billing';
import {MAX_SHORT_TEXT_LENGTH} from '../../api/limits';
import AmountField from '../../components/form/AmountField';
import DateField from '../../components/form/DateField';
import DiscardGuard from '../../components/form/DiscardGuard';
import TextField from '../../components/form/TextField';
import Card from '../../components/layout/Card';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import PatientField from '../../components/patients/PatientField';
import WriteButton from '../../components/WriteButton';
import {useToday} from '../../hooks/useNow';
import {useWrite} from '../../hooks/useWrite';
import type {ScreenProps} from '../../types/navigation';
import {parseAmount} from '../../utils/money';

const NewTitleScreen: FC<ScreenProps<'NewTitle'>> = ({navigation, route}) => {
  const {t} = useTranslation();
  const today = useToday();
  const form = useForm({
    defaultValues: {
      patient: route.params.patient ?? null,
      description: '',
      amount: '',
      dueDate: today,
    },
  });
  const creation = useWrite(useCreateTitle(), {
    form,
    successMessage: t('billing.newTitle.created'),
    onSuccess: ({id}) => navigation.replace('Title', {titleId: id}),
  });

  const submitForm = form.handleSubmit(
    ({patient, amount, ...values}) =>
      patient &&
      creation.submit({
        data: {
          ...values,
          id: creation.requestId,
          patientId: patient.id,
          amount: parseAmount(amount) ?? amount,
        },
      }),
  );

  return (
    <Screen
      header={<Header title={t('billing.newTitle.title')} />}
      footer={
        <WriteButton
          label={t('billing.newTitle.create')}
          isPending={creation.isPending}
          onPress={submitForm}
        />
      }>
      <ScrollContent>
        <Card>
          <PatientField
            control={form.control}
            name="patient"
            label={t('billing.patient')}
            isRequired
          />
          <TextField
            control={form.control}
            name="description"
            label={t('billing.newTitle.description')}
            hint={t('billing.newTitle.descriptionHint')}
            icon="text-box-outline"
            isRequired
            maxLength={MAX_SHORT_TEXT_LENGTH}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('amount')}
          />
          <AmountField
            control={form.control}
            name="amount"
            label={t('billing.amount')}
            isRequired
          />
          <DateField
            control={form.control}
            name="dueDate"
            mode="date"
            label={t('billing.dueDate')}
          />
        </Card>
      </ScrollContent>
      <DiscardGuard
        hasUnsavedInput={form.formState.isDirty && !creation.isPending}
      />
    </Screen>
  );
};

export default NewTitleScreen;
