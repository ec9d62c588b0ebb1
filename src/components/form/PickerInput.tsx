import type {FC, Ref} from 'react';
import {Keyboard, View} from 'react-native';
import {useStyles} from '../../context/ThemeContext';
import type {IconName} from '../../types/icons';
import AppText from '../AppText';
import Icon from '../Icon';
import Column from '../layout/Column';
import Touchable from '../Touchable';
import FieldMessage from './FieldMessage';
import {createFieldStyles} from './fieldStyles';

interface Props {
  ref?: Ref<View>;
  label: string;
  icon: IconName;
  /** The chosen value as the user reads it. */
  text?: string;
  hint?: string;
  error?: string;
  onPress(): void;
}

/** Looks like an Input, and opens a picker. */
const PickerInput: FC<Props> = ({
  ref,
  label,
  icon,
  text,
  hint,
  error,
  onPress,
}) => {
  const styles = useStyles(createFieldStyles);

  const openPicker = (): void => {
    Keyboard.dismiss();
    onPress();
  };

  return (
    <Column ref={ref} collapsable={false} gap="xs">
      <Touchable
        onPress={openPicker}
        style={[styles.frame, Boolean(error) && styles.invalid]}>
        <Icon name={icon} size={22} />
        <View style={styles.texts}>
          <AppText variant={text ? 'caption' : 'reading'} color="secondaryText">
            {label}
          </AppText>
          {text ? <AppText variant="reading">{text}</AppText> : null}
        </View>
        <Icon name="chevron-down" color="secondaryText" />
      </Touchable>
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
};

export default PickerInput;
