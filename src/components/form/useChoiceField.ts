import {type RefCallback, use} from 'react';
import {
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {View} from 'react-native';
import {ScrollContext} from '../../context/ScrollContext';
import type {FieldProps} from './fieldProps';

interface ChoiceField<Value> {
  value: Value;
  onChange(value: unknown): void;
  error?: string;
  /** react-hook-form focuses the first invalid field, and for this one that scrolls to it. */
  attachView: RefCallback<View>;
}

/** Connects a field that has no text input to its form. */
export const useChoiceField = <
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>({
  control,
  name,
  isRequired,
  rules,
}: Omit<FieldProps<Values, Name>, 'label'>): ChoiceField<
  FieldPathValue<Values, Name>
> => {
  const {t} = useTranslation();
  const scrollToView = use(ScrollContext);
  const {field, fieldState} = useController({
    control,
    name,
    rules: {required: isRequired && t('common.form.choose'), ...rules},
  });

  return {
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
    attachView: view => {
      if (view) {
        field.ref({focus: () => scrollToView(view)});
      }
    },
  };
};
