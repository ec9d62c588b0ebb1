import type {FC} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ClockEntryRead} from '../../api/generated/api.schemas';
import {useVoidClockEntry} from '../../api/generated/timeclock';
import TextField from '../../components/form/TextField';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import {useFormatter} from '../../hooks/useFormatter';
import {useWrite} from '../../hooks/useWrite';

/** Open while it is mounted. */
const VoidEntrySheet: FC<{entry: ClockEntryRead; onClose(): void}> = ({
  entry,
  onClose,
}) => {
  const {t} = useTranslation();
  const {formatTime} = useFormatter();
  const form = useForm({defaultValues: {reason: ''}});
  const write = useWrite(useVoidClockEntry(), {
    form,
    successMessage: t('timeclock.void.saved'),
    onSuccess: onClose,
  });

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t(`timeclock.void.title.${entry.kind}`, {
        time: formatTime(entry.at),
      })}
      message={t('timeclock.void.message')}
      confirmLabel={t('timeclock.void.submit')}
      isDestructive
      isPending={write.isPending}
      onConfirm={form.handleSubmit(data =>
        write.submit({entryId: entry.id, data}),
      )}>
      <TextField
        control={form.control}
        name="reason"
        label={t('timeclock.correction.reason')}
        icon="text-short"
        isRequired
        enterKeyHint="done"
      />
    </ConfirmSheet>
  );
};

export default VoidEntrySheet;
