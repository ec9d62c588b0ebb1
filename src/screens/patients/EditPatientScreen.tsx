import type {FC} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useGetPatient, useUpdatePatient} from '../../api/generated/patients';
import CardSkeleton from '../../components/feedback/CardSkeleton';
import QueryView from '../../components/feedback/QueryView';
import DiscardGuard from '../../components/form/DiscardGuard';
import Card from '../../components/layout/Card';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import PatientFormFields from '../../components/patients/PatientFormFields';
import {
  convertToFormValues,
  convertToPatientInput,
  type PatientFormValues,
} from '../../components/patients/patientFormValues';
import WriteButton from '../../components/WriteButton';
import {useWrite} from '../../hooks/useWrite';
import type {ScreenProps} from '../../types/navigation';

const EditPatientScreen: FC<ScreenProps<'EditPatient'>> = ({
  navigation,
  route,
}) => {
  const {t} = useTranslation();
  const {patientId} = route.params;
  const query = useGetPatient(patientId);
  const form = useForm<PatientFormValues>({
    values: query.data && convertToFormValues(query.data),
    resetOptions: {keepDirtyValues: true, keepErrors: true},
  });
  const update = useWrite(useUpdatePatient(), {
    form,
    successMessage: t('patients.saved'),
    onSuccess: () => navigation.goBack(),
  });
  const hasEdits = Object.keys(form.formState.dirtyFields).length > 0;

  const submitForm = form.handleSubmit(values =>
    update.submit({patientId, data: convertToPatientInput(values)}),
  );

  return (
    <Screen
      header={<Header title={t('patients.edit')} />}
      dataUpdatedAt={query.dataUpdatedAt}
      footer={
        query.data && (
          <WriteButton
            label={t('common.save')}
            isPending={update.isPending}
            onPress={submitForm}
          />
        )
      }>
      <QueryView query={query} skeleton={<CardSkeleton contentHeight={280} />}>
        {() => (
          <ScrollContent>
            <Card>
              <PatientFormFields form={form} onSubmit={submitForm} />
            </Card>
          </ScrollContent>
        )}
      </QueryView>
      <DiscardGuard hasUnsavedInput={hasEdits && !update.isPending} />
    </Screen>
  );
};

export default EditPatientScreen;
