import type {ReactNode} from 'react';
import type {FieldPath, FieldPathValue, FieldValues} from 'react-hook-form';
import {useDisclosure} from '../../hooks/useDisclosure';
import type {IconName} from '../../types/icons';
import type {Option} from '../../types/options';
import OptionSheet from '../sheets/OptionSheet';
import type {FieldProps} from './fieldProps';
import PickerInput from './PickerInput';
import {useChoiceField} from './useChoiceField';

interface Props<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> extends FieldProps<Values, Name> {
  icon: IconName;
  options: Option<FieldPathValue<Values, Name>>[];
}

const SelectField = <
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>({
  label,
  hint,
  icon,
  options,
  ...fieldProps
}: Props<Values, Name>): ReactNode => {
  const {value, onChange, error, attachView} = useChoiceField(fieldProps);
  const sheet = useDisclosure();
  return (
    <>
      <PickerInput
        ref={attachView}
        label={label}
        icon={icon}
        text={options.find(option => option.value === value)?.label}
        hint={hint}
        error={error}
        onPress={sheet.open}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={label}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </>
  );
};

export default SelectField;
