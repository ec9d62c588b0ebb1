import {
  type FC,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {Pressable, TextInput, type TextInputProps, View} from 'react-native';
import {useStyles, useTheme} from '../../context/ThemeContext';
import type {IconName} from '../../types/icons';
import AppText from '../AppText';
import Icon from '../Icon';
import Column from '../layout/Column';
import FieldMessage from './FieldMessage';
import {createFieldStyles} from './fieldStyles';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<{focus(): void}>;
  label: string;
  icon?: IconName;
  hint?: string;
  error?: string;
  trailing?: ReactNode;
}

/** A labelled text input. In a form, use TextField. */
const Input: FC<InputProps> = ({
  ref,
  label,
  icon,
  hint,
  error,
  trailing,
  placeholder,
  onBlur,
  ...inputProps
}) => {
  const {colors, isDark} = useTheme();
  const styles = useStyles(createFieldStyles);
  const input = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const isLabelRaised = isFocused || Boolean(inputProps.value || placeholder);

  const focusInput = (): void => input.current?.focus();
  useImperativeHandle(ref, () => ({focus: focusInput}));

  return (
    <Column gap="xs">
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={focusInput}
        style={[
          styles.frame,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}>
        {icon && <Icon name={icon} size={22} />}
        <View style={styles.texts}>
          {isLabelRaised && (
            <AppText aria-hidden variant="caption" color="secondaryText">
              {label}
            </AppText>
          )}
          <TextInput
            {...inputProps}
            ref={input}
            aria-label={label}
            placeholder={isLabelRaised ? placeholder : label}
            placeholderTextColor={colors.secondaryText}
            cursorColor={colors.primary}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            onFocus={() => setIsFocused(true)}
            onBlur={event => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[
              styles.input,
              inputProps.multiline && styles.multilineInput,
            ]}
          />
        </View>
        {trailing}
      </Pressable>
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
};

export default Input;
