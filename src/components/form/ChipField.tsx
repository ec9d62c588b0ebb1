import type {ReactNode} from 'react';
import type {FieldPath, FieldPathValue, FieldValues} from 'react-hook-form';
import type {Option} from '../../types/options';
import AppText from '../AppText';
import ChipGroup from '../ChipGroup';
import Column from '../layout/Column';
import FieldMessage from './FieldMessage';
import type {FieldProps} from './fieldProps';
import {useChoiceField} from './useChoiceField';

interface Props<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> extends FieldProps<Values, Name> {
  options: Option<FieldPathValue<Values, Name>>[];
}

const ChipField = <Values extends FieldValues, Name extends FieldPath<Values>>({
  label,
  hint,
  options,
  ...fieldProps
}: Props<Values, Name>): ReactNode => {
  const {value, onChange, error, attachView} = useChoiceField(fieldProps);
  return (
    <Column ref={attachView} collapsable={false} gap="sm">
      <AppText variant="bodyStrong">{label}</AppText>
      <ChipGroup options={options} value={value} onChange={onChange} />
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
};

export default ChipField;
