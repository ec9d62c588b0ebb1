import type {ReactNode} from 'react';
import type {FieldPath, FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../hooks/useFormatter';
import {convertToCents, parseAmount} from '../../utils/money';
import TextField, {type TextFieldProps} from './TextField';

const MAX_AMOUNT = '99999999.99';

interface AmountLimits {
  allowsZero?: boolean;
  maximum?: string;
}

/** Holds the text as typed. Convert it with `parseAmount` when submitting. */
const AmountField = <
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>({
  allowsZero,
  maximum = MAX_AMOUNT,
  ...fieldProps
}: Omit<TextFieldProps<Values, Name>, 'rules'> & AmountLimits): ReactNode => {
  const {t} = useTranslation();
  const {formatMoney} = useFormatter();

  const findAmountError = (text: string): string | undefined => {
    const amount = parseAmount(text);
    if (amount === null) {
      return text.trim() ? t('common.form.invalidAmount') : undefined;
    }
    if (convertToCents(amount) > convertToCents(maximum)) {
      return t('common.form.maximumAmount', {amount: formatMoney(maximum)});
    }
    return convertToCents(amount) > 0 || allowsZero
      ? undefined
      : t('common.form.positiveAmount');
  };

  return (
    <TextField
      icon="cash"
      {...fieldProps}
      inputMode="decimal"
      rules={{validate: findAmountError}}
    />
  );
};

export default AmountField;
