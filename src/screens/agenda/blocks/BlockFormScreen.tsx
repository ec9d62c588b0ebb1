import type {FC} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useCreateBlock} from '../../../api/generated/scheduling';
import SelectField from '../../../components/form/SelectField';
import TextField from '../../../components/form/TextField';
import Card from '../../../components/layout/Card';
import Header from '../../../components/layout/Header';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import WriteButton from '../../../components/WriteButton';
import {useCatalog} from '../../../hooks/useCatalog';
import {useFormatter} from '../../../hooks/useFormatter';
import {useWrite} from '../../../hooks/useWrite';
import type {ScreenProps} from '../../../types/navigation';
import {showToast} from '../../../utils/toast';
import FormExit from '../forms/FormExit';
import FormPlaceholder from '../forms/FormPlaceholder';
import {buildProfessionalOption} from '../forms/formValues';
import {MAX_REASON_LENGTH} from '../textLimits';
import AffectedAppointments from './AffectedAppointments';
import {type BlockValues, getBlockPeriod} from './blockPeriod';
import BlockPeriodFields from './BlockPeriodFields';

const BlockFormScreen: FC<ScreenProps<'BlockForm'>> = ({route}) => {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const catalog = useCatalog();
  const form = useForm<BlockValues>({
    defaultValues: {
      professionalId: route.params.professionalId ?? null,
      reason: '',
      isAllDay: false,
      startDate: route.params.date,
      endDate: route.params.date,
      startTime: '',
      endTime: '',
    },
  });
  const mutation = useCreateBlock();
  const creation = useWrite(mutation, {
    form,
    onSuccess: ({affectedAppointments}) => {
      if (affectedAppointments.length === 0) {
        showToast('success', t('agenda.block.created'));
      }
    },
  });

  const submitForm = form.handleSubmit(values =>
    creation.submit({
      data: {
        id: creation.requestId,
        professionalId: values.professionalId,
        reason: values.reason,
        ...getBlockPeriod(values, formatter),
      },
    }),
  );

  if (!catalog.data) {
    return <FormPlaceholder title={t('agenda.block.title')} query={catalog} />;
  }
  if (mutation.data?.affectedAppointments.length) {
    return <AffectedAppointments block={mutation.data} />;
  }
  return (
    <Screen
      header={<Header title={t('agenda.block.title')} />}
      footer={
        <WriteButton
          label={t('agenda.block.title')}
          isPending={creation.isPending}
          onPress={submitForm}
        />
      }>
      <ScrollContent>
        <Card>
          <SelectField
            control={form.control}
            name="professionalId"
            label={t('booking.professional')}
            icon="doctor"
            options={[
              {value: null, label: t('today.wholeClinic')},
              ...catalog.data.professionals.map(buildProfessionalOption),
            ]}
          />
          <TextField
            control={form.control}
            name="reason"
            label={t('agenda.reason')}
            hint={t('agenda.block.reasonHint')}
            icon="text-short"
            isRequired
            maxLength={MAX_REASON_LENGTH}
            enterKeyHint="done"
          />
        </Card>
        <Card>
          <BlockPeriodFields control={form.control} />
        </Card>
      </ScrollContent>
      <FormExit isDirty={form.formState.isDirty} isSaved={mutation.isSuccess} />
    </Screen>
  );
};

export default BlockFormScreen;
