import {type ReactNode, useState} from 'react';
import type {FieldPath, FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import IconButton from '../IconButton';
import TextField, {type TextFieldProps} from './TextField';

const PasswordField = <
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>(
  props: TextFieldProps<Values, Name>,
): ReactNode => {
  const {t} = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      icon="lock-outline"
      {...props}
      isRequired
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color="secondaryText"
          label={t(
            isVisible ? 'common.form.hidePassword' : 'common.form.showPassword',
          )}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
};

export default PasswordField;
