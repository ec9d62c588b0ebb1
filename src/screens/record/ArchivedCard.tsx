import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useRestorePatient} from '../../api/generated/patients';
import Notice from '../../components/feedback/Notice';
import Card from '../../components/layout/Card';
import WriteButton from '../../components/WriteButton';
import {useWrite} from '../../hooks/useWrite';

const ArchivedCard: FC<{patientId: string}> = ({patientId}) => {
  const {t} = useTranslation();
  const restoration = useWrite(useRestorePatient(), {
    successMessage: t('record.restoration.done'),
  });

  return (
    <Card>
      <Notice
        tone="neutral"
        icon="archive-outline"
        title={t('patients.isArchived')}
        message={t('record.restoration.hint')}
      />
      <WriteButton
        variant="tonal"
        icon="archive-arrow-up-outline"
        label={t('record.restoration.action')}
        isPending={restoration.isPending}
        onPress={() => restoration.submit({patientId})}
      />
    </Card>
  );
};

export default ArchivedCard;
