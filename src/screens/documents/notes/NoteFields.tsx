import type {FC} from 'react';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useGetPatient} from '../../../api/generated/patients';
import {MAX_SHORT_TEXT_LENGTH} from '../../../api/limits';
import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import Notice from '../../../components/feedback/Notice';
import TextField from '../../../components/form/TextField';
import Card from '../../../components/layout/Card';
import Column from '../../../components/layout/Column';
import Row from '../../../components/layout/Row';
import ClinicalAlerts from '../../../components/patients/ClinicalAlerts';
import {useMembership} from '../../../state/session';
import type {RouteParams} from '../../../types/navigation';
import MedicineFields from './MedicineFields';
import type {NoteValues} from './noteValues';
import VitalSignFields from './VitalSignFields';

interface Props extends Pick<
  RouteParams['ClinicalNoteForm'],
  'patient' | 'type'
> {
  control: Control<NoteValues>;
}

const NoteFields: FC<Props> = ({control, patient, type}) => {
  const {t} = useTranslation();
  const {platform} = useMembership().clinic;
  const alerts = useGetPatient(patient.id).data?.alerts;
  const isPrescription = type === 'prescription';
  const bodyField = (
    <TextField
      control={control}
      name="body"
      label={t(`documents.note.body.${type}`)}
      multiline
      isRequired={!isPrescription}
    />
  );

  return (
    <>
      <Card>
        <Row gap="md">
          <Avatar name={patient.name} />
          <Column fills>
            <AppText variant="caption" color="secondaryText">
              {t('common.role.patient')}
            </AppText>
            <AppText variant="heading">{patient.name}</AppText>
          </Column>
        </Row>
        <ClinicalAlerts alerts={alerts} />
        <TextField
          control={control}
          name="title"
          icon="format-title"
          label={t('documents.note.title')}
          maxLength={MAX_SHORT_TEXT_LENGTH}
          isRequired
        />
        {!isPrescription && bodyField}
      </Card>
      {type === 'evaluation' && platform === 'medical' && (
        <VitalSignFields control={control} />
      )}
      {isPrescription && (
        <>
          <MedicineFields control={control} />
          <Card>{bodyField}</Card>
          <Notice
            tone="info"
            icon="printer-outline"
            message={t('documents.note.handwrittenSignature')}
          />
        </>
      )}
    </>
  );
};

export default NoteFields;
