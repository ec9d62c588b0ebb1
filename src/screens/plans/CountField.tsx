import type {ReactNode} from 'react';
import type {FieldPath, FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import TextField, {type TextFieldProps} from '../../components/form/TextField';
import {parseCount} from './counts';

/** Holds the text of a whole number from 1 to `maximum`. */
const CountField = <
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>({
  maximum,
  ...fieldProps
}: Omit<TextFieldProps<Values, Name>, 'rules'> & {
  maximum: number;
}): ReactNode => {
  const {t} = useTranslation();
  return (
    <TextField
      {...fieldProps}
      inputMode="numeric"
      selectTextOnFocus
      rules={{
        validate: (text: string) =>
          parseCount(text, maximum) !== null ||
          t('plans.invalidCount', {maximum}),
      }}
    />
  );
};

export default CountField;
