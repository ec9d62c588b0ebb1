import type {FC} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {TitleRead} from '../../api/generated/api.schemas';
import {useRegisterSlip} from '../../api/generated/billing';
import BottomSheet from '../../components/sheets/BottomSheet';
import WriteButton from '../../components/WriteButton';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useFormatter} from '../../hooks/useFormatter';
import {useWrite} from '../../hooks/useWrite';
import SlipFields from './SlipFields';
import {useSlipPreview} from './useSlipPreview';

const RegisterSlipButton: FC<{title: TitleRead}> = ({title}) => {
  const {t} = useTranslation();
  const {formatMoney} = useFormatter();
  const sheet = useDisclosure();
  const form = useForm({defaultValues: {slipLine: ''}});
  const {field, fieldState} = useController({
    control: form.control,
    name: 'slipLine',
  });
  const preview = useSlipPreview(title, field.value);
  const registration = useWrite(useRegisterSlip(), {
    form,
    successMessage: t('billing.slip.registered'),
    onSuccess: () => {
      sheet.close();
      form.reset();
    },
  });
  const label = t(
    title.slipLine ? 'billing.slip.replace' : 'billing.slip.register',
  );

  const submitForm = form.handleSubmit(data =>
    registration.submit({titleId: title.id, data}),
  );

  return (
    <>
      <WriteButton
        variant="tonal"
        icon="barcode"
        label={label}
        onPress={sheet.open}
      />
      <BottomSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={label}
        subtitle={t('billing.slip.instructions', {
          amount: formatMoney(title.balance),
        })}
        footer={
          <WriteButton
            label={t('billing.slip.save')}
            isPending={registration.isPending}
            onPress={submitForm}
          />
        }>
        <SlipFields
          {...preview}
          errorMessage={preview.errorMessage ?? fieldState.error?.message}
          slipLine={field.value}
          onChange={field.onChange}
        />
      </BottomSheet>
    </>
  );
};

export default RegisterSlipButton;
