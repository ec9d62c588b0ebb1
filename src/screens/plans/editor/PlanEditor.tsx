import {type FC, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {PlanRead, PlanStatus} from '../../../api/generated/api.schemas';
import {generateQuote} from '../../../api/generated/plans';
import {MAX_SHORT_TEXT_LENGTH} from '../../../api/limits';
import Notice from '../../../components/feedback/Notice';
import DraftAutosave from '../../../components/form/DraftAutosave';
import TextField from '../../../components/form/TextField';
import Card from '../../../components/layout/Card';
import Header from '../../../components/layout/Header';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import PlanHeading from '../../../components/plans/PlanHeading';
import WriteButton from '../../../components/WriteButton';
import type {Draft} from '../../../hooks/useDraft';
import {useWrite} from '../../../hooks/useWrite';
import {useMembership} from '../../../state/session';
import type {PatientReference} from '../../../types/patients';
import {calculateTotal} from '../planTotals';
import TotalBar from '../TotalBar';
import EditorChart from './EditorChart';
import ItemsField from './ItemsField';
import type {PlanValues} from './planValues';

interface Props {
  patient: PatientReference;
  status: PlanStatus;
  savedValues: PlanValues;
  /** Must have loaded. It takes precedence over `savedValues`, and follows every change. */
  draft: Draft<PlanValues>;
  savePlan(values: PlanValues): Promise<PlanRead>;
  onSaved(plan: PlanRead): void;
}

const PlanEditor: FC<Props> = ({
  patient,
  status,
  savedValues,
  draft,
  savePlan,
  onSaved,
}) => {
  const {t} = useTranslation();
  const isDental = useMembership().clinic.platform === 'dental';
  const form = useForm<PlanValues>({
    defaultValues: draft.storedValue ?? savedValues,
  });
  const [title, items] = useWatch({
    control: form.control,
    name: ['title', 'items'],
  });
  const [selectedTeeth, setSelectedTeeth] = useState<number[]>([]);

  const finishEditing = async (plan: PlanRead): Promise<void> => {
    onSaved(plan);
    await draft.deleteDraft();
  };
  const saving = useWrite(
    {mutateAsync: savePlan},
    {form, successMessage: t('plans.editor.saved'), onSuccess: finishEditing},
  );
  const quoting = useWrite(
    {
      mutateAsync: async (values: PlanValues) =>
        generateQuote((await savePlan(values)).id),
    },
    {form, successMessage: t('plans.quote.success'), onSuccess: finishEditing},
  );

  return (
    <Screen
      header={<Header title={patient.name} />}
      footer={
        <TotalBar total={calculateTotal(items)}>
          <WriteButton
            label={t('plans.quote.action')}
            isPending={quoting.isPending}
            isDisabled={saving.isPending}
            onPress={form.handleSubmit(quoting.submit)}
          />
        </TotalBar>
      }>
      <ScrollContent>
        <DraftAutosave
          form={form}
          savedValues={savedValues}
          draft={draft}
          restoredMessage={t('plans.editor.restored')}
        />
        {status === 'proposed' && (
          <Notice
            tone="warning"
            icon="alert-outline"
            message={t('plans.editor.withdrawsQuote')}
          />
        )}
        <Card>
          <PlanHeading
            title={title.trim() || items[0]?.procedure || t('plans.new')}
            status={status}
          />
          {isDental && (
            <EditorChart
              patientId={patient.id}
              items={items}
              selectedTeeth={selectedTeeth}
              onChange={setSelectedTeeth}
            />
          )}
        </Card>
        <ItemsField
          control={form.control}
          newItemTeeth={selectedTeeth}
          onItemAdded={() => setSelectedTeeth([])}
        />
        <Card>
          <TextField
            control={form.control}
            name="title"
            label={t('plans.editor.title')}
            icon="clipboard-text-outline"
            maxLength={MAX_SHORT_TEXT_LENGTH}
            enterKeyHint="done"
          />
          <WriteButton
            variant="tonal"
            label={t('plans.editor.save')}
            isPending={saving.isPending}
            isDisabled={quoting.isPending}
            onPress={form.handleSubmit(saving.submit)}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
};

export default PlanEditor;
