import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {DocumentRead} from '../../../api/generated/api.schemas';
import Button from '../../../components/Button';
import Notice from '../../../components/feedback/Notice';
import Card from '../../../components/layout/Card';

const MissingValuesNotice: FC<{document: DocumentRead}> = ({
  document: {missingValues, patientId},
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const names = missingValues.map(name => t(`documents.placeholder.${name}`));

  return (
    <Card>
      <Notice
        tone="error"
        icon="alert-circle-outline"
        title={t('documents.missing.title', {names: names.join(', ')})}
        message={t('documents.missing.message')}
      />
      {missingValues.includes('patient_cpf') && (
        <Button
          variant="tonal"
          icon="account-edit-outline"
          label={t('documents.missing.addCpf')}
          onPress={() => navigation.navigate('EditPatient', {patientId})}
        />
      )}
    </Card>
  );
};

export default MissingValuesNotice;
