import type {ReactNode} from 'react';
import {type FieldPath, type FieldValues, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {FieldProps} from './fieldProps';
import Input, {type InputProps} from './Input';

export type TextFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> = FieldProps<Values, Name> &
  Omit<InputProps, 'ref' | 'value' | 'error' | 'onChangeText'>;

const TextField = <Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  isRequired,
  rules,
  ...inputProps
}: TextFieldProps<Values, Name>): ReactNode => {
  const {t} = useTranslation();
  const message = t('common.form.required');
  const requiredRules = {required: message, pattern: {value: /\S/, message}};
  const {
    field: {ref, value, onChange, onBlur},
    fieldState,
  } = useController({
    control,
    name,
    rules: {...(isRequired && requiredRules), ...rules},
  });

  return (
    <Input
      {...inputProps}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
};

export default TextField;
