import type {FC} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ClockKind} from '../../api/generated/api.schemas';
import {useCreateClockCorrection} from '../../api/generated/timeclock';
import Notice from '../../components/feedback/Notice';
import ChipField from '../../components/form/ChipField';
import DateField from '../../components/form/DateField';
import DiscardGuard from '../../components/form/DiscardGuard';
import TextField from '../../components/form/TextField';
import Card from '../../components/layout/Card';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import WriteButton from '../../components/WriteButton';
import {useFormatter} from '../../hooks/useFormatter';
import {useToday} from '../../hooks/useNow';
import {useWrite} from '../../hooks/useWrite';
import type {ScreenProps} from '../../types/navigation';

interface CorrectionValues {
  kind: ClockKind;
  date: string;
  time: string;
  reason: string;
}

const ClockCorrectionScreen: FC<ScreenProps<'ClockCorrection'>> = ({
  navigation,
  route: {params},
}) => {
  const {t} = useTranslation();
  const {getInstant} = useFormatter();
  const today = useToday();
  const form = useForm<CorrectionValues>({
    defaultValues: {
      kind: params.kind,
      date: params.date ?? '',
      time: '',
      reason: '',
    },
  });

  const showTimeError = (message: string): void =>
    form.setError('time', {message});
  const write = useWrite(useCreateClockCorrection(), {
    form,
    successMessage: t('timeclock.correction.saved'),
    onSuccess: () => navigation.goBack(),
    onRejection: {
      clock_entry_in_future: showTimeError,
      clock_entry_too_close: showTimeError,
    },
  });

  const submitForm = form.handleSubmit(({kind, date, time, reason}) =>
    write.submit({
      data: {
        id: write.requestId,
        userId: params.userId,
        kind,
        at: getInstant(date, time),
        reason,
      },
    }),
  );

  return (
    <Screen
      header={<Header title={t('timeclock.correction.title')} />}
      footer={
        <WriteButton
          label={t('common.save')}
          isPending={write.isPending}
          onPress={submitForm}
        />
      }>
      <ScrollContent>
        <Card>
          <Notice
            tone="primary"
            icon="account-clock-outline"
            title={params.userName}
            message={t('timeclock.correction.message')}
          />
          <ChipField
            control={form.control}
            name="kind"
            label={t('timeclock.correction.kind')}
            options={Object.values(ClockKind).map(value => ({
              value,
              label: t(`timeclock.kind.${value}`),
            }))}
          />
          <DateField
            control={form.control}
            name="date"
            mode="date"
            label={t('timeclock.correction.date')}
            maximumDate={today}
            isRequired
          />
          <DateField
            control={form.control}
            name="time"
            mode="time"
            label={t('timeclock.correction.time')}
            rules={{required: t('booking.chooseTime')}}
          />
          <TextField
            control={form.control}
            name="reason"
            label={t('timeclock.correction.reason')}
            icon="text-short"
            isRequired
            enterKeyHint="done"
          />
        </Card>
      </ScrollContent>
      <DiscardGuard
        hasUnsavedInput={form.formState.isDirty && !write.isPending}
      />
    </Screen>
  );
};

export default ClockCorrectionScreen;
