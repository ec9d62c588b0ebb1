import {useQueryClient} from '@tanstack/react-query';
import type {FC, ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {
  DocumentCreate,
  DocumentRead,
  DocumentTemplateRead,
  IssuerRead,
} from '../../../api/generated/api.schemas';
import {
  createDocument,
  getGetDocumentQueryKey,
} from '../../../api/generated/documents';
import {createPlanContract} from '../../../api/generated/plans';
import {DOCUMENT_ICONS} from '../../../components/documents/documentIcons';
import Notice from '../../../components/feedback/Notice';
import SelectField from '../../../components/form/SelectField';
import Card from '../../../components/layout/Card';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import PatientField from '../../../components/patients/PatientField';
import WriteButton from '../../../components/WriteButton';
import {useWrite} from '../../../hooks/useWrite';
import type {ScreenProps} from '../../../types/navigation';
import type {PatientReference} from '../../../types/patients';
import NextStepsCard from './NextStepsCard';

interface IssueValues {
  patient: PatientReference | null;
  templateId: string | null;
  issuerId: string | null;
}

interface Props extends ScreenProps<'IssueDocument'> {
  header: ReactNode;
  templates: DocumentTemplateRead[];
  issuers: IssuerRead[];
}

const getOnlyId = (rows: {id: string}[]): string | null =>
  (rows.length === 1 && rows[0]?.id) || null;

/** Creates a draft, whose viewer is the preview. */
const IssueForm: FC<Props> = ({
  navigation,
  route,
  header,
  templates,
  issuers,
}) => {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const {type, patient, planId} = route.params;
  const isContract = type === 'contract';
  const form = useForm<IssueValues>({
    defaultValues: {
      patient: patient ?? null,
      templateId: getOnlyId(
        templates.filter(({requiresPlan}) => requiresPlan === Boolean(planId)),
      ),
      issuerId: isContract ? getOnlyId(issuers) : null,
    },
  });

  const createDraft = (
    request: DocumentCreate & {templateId: string},
  ): Promise<DocumentRead> =>
    planId ? createPlanContract(planId, request) : createDocument(request);

  const creation = useWrite(
    {mutateAsync: createDraft},
    {
      form,
      onSuccess: document => {
        queryClient.setQueryData(getGetDocumentQueryKey(document.id), document);
        navigation.replace('Document', {documentId: document.id});
      },
    },
  );

  const submitValues = ({
    patient: selectedPatient,
    templateId,
    issuerId,
  }: IssueValues): void => {
    if (selectedPatient && templateId) {
      creation.submit({
        id: creation.requestId,
        type,
        patientId: selectedPatient.id,
        templateId,
        issuerId,
      });
    }
  };

  return (
    <Screen
      header={header}
      footer={
        <WriteButton
          icon="file-eye-outline"
          label={t('documents.issue.preview')}
          isPending={creation.isPending}
          onPress={form.handleSubmit(submitValues)}
        />
      }>
      <ScrollContent>
        <Card>
          {planId && patient ? (
            <Notice
              tone="primary"
              icon="account-outline"
              title={patient.name}
              message={t('documents.issue.fromPlan')}
            />
          ) : (
            <PatientField
              control={form.control}
              name="patient"
              label={t('common.role.patient')}
              isRequired
            />
          )}
          <SelectField
            control={form.control}
            name="templateId"
            icon={DOCUMENT_ICONS[type]}
            label={t('documents.issue.template')}
            options={templates.map(({id, title}) => ({
              value: id,
              label: title,
            }))}
            isRequired
          />
          {isContract && (
            <SelectField
              control={form.control}
              name="issuerId"
              icon="domain"
              label={t('documents.issue.issuer')}
              hint={t('documents.issue.issuerHint')}
              options={issuers.map(({id, legalName}) => ({
                value: id,
                label: legalName,
              }))}
              isRequired
            />
          )}
        </Card>
        <NextStepsCard type={type} />
      </ScrollContent>
    </Screen>
  );
};

export default IssueForm;
