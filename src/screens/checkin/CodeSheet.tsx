import type {FC} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import TextField from '../../components/form/TextField';
import BottomSheet from '../../components/sheets/BottomSheet';
import WriteButton from '../../components/WriteButton';
import {useCheckIn} from './useCheckIn';

/** Check-in by the appointment's typed code. Open while it is mounted. */
const CodeSheet: FC<{onClose(): void}> = ({onClose}) => {
  const {t} = useTranslation();
  const form = useForm({defaultValues: {checkInCode: ''}});
  const checkIn = useCheckIn(({title, hint}) =>
    form.setError('checkInCode', {message: `${title}. ${hint}`}),
  );
  const submitForm = form.handleSubmit(data => checkIn.submit({data}));

  return (
    <BottomSheet
      isOpen
      onClose={onClose}
      title={t('checkin.code.title')}
      subtitle={t('checkin.code.message')}
      footer={
        <WriteButton
          label={t('appointments.checkIn')}
          isPending={checkIn.isPending}
          onPress={submitForm}
        />
      }>
      <TextField
        control={form.control}
        name="checkInCode"
        label={t('checkin.code.label')}
        icon="pound"
        isRequired
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
    </BottomSheet>
  );
};

export default CodeSheet;
