import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import Notice from '../../components/feedback/Notice';
import DiscardGuard from '../../components/form/DiscardGuard';
import Card from '../../components/layout/Card';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import DuplicatePatientsSheet from '../../components/patients/DuplicatePatientsSheet';
import PatientFormFields from '../../components/patients/PatientFormFields';
import {usePatientRegistration} from '../../components/patients/usePatientRegistration';
import WriteButton from '../../components/WriteButton';
import type {ScreenProps} from '../../types/navigation';

const NewPatientScreen: FC<ScreenProps<'NewPatient'>> = ({
  navigation,
  route,
}) => {
  const {t} = useTranslation();
  const registration = usePatientRegistration(route.params.searchText, ({id}) =>
    navigation.replace('PatientRecord', {patientId: id}),
  );
  const {form, submitForm, isPending} = registration;

  return (
    <Screen
      header={<Header title={t('patients.new')} />}
      footer={
        <WriteButton
          label={t('patients.register')}
          isPending={isPending}
          onPress={submitForm}
        />
      }>
      <ScrollContent>
        <Card>
          <PatientFormFields form={form} onSubmit={submitForm} />
        </Card>
        <Notice
          tone="primary"
          icon="information-outline"
          message={t('patients.form.hint')}
        />
      </ScrollContent>
      <DuplicatePatientsSheet
        registration={registration}
        onSelect={({id}) =>
          navigation.navigate('PatientRecord', {patientId: id})
        }
      />
      <DiscardGuard hasUnsavedInput={form.formState.isDirty && !isPending} />
    </Screen>
  );
};

export default NewPatientScreen;
