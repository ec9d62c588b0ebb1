import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {PatientRead} from '../../api/generated/api.schemas';
import Avatar from '../Avatar';
import ListRow from '../ListRow';
import Pill from '../Pill';
import {usePatientSummary} from './usePatientSummary';

interface Props {
  patient: PatientRead;
  onPress(): unknown;
}

const PatientRow: FC<Props> = ({patient, onPress}) => {
  const {t} = useTranslation();
  const summary = usePatientSummary(patient);
  const alertPill =
    patient.alerts.length > 0 ? (
      <Pill tone="error" icon="alert" label={t('patients.hasAlerts')} />
    ) : undefined;

  return (
    <ListRow
      leading={<Avatar name={patient.name} />}
      title={patient.name}
      subtitle={summary}
      trailing={
        patient.archivedAt ? (
          <Pill tone="neutral" label={t('patients.isArchived')} />
        ) : (
          alertPill
        )
      }
      onPress={onPress}
    />
  );
};

export default PatientRow;
