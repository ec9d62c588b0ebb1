import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../theme/tokens';
import AppText from '../AppText';

interface Props {
  error?: string;
  hint?: string;
}

const FieldMessage: FC<Props> = ({error, hint}) => {
  if (!error && !hint) {
    return null;
  }
  return (
    <AppText
      accessibilityLiveRegion="polite"
      variant="caption"
      color="secondaryText"
      tone={error ? 'error' : undefined}
      style={styles.message}>
      {error || hint}
    </AppText>
  );
};

const styles = StyleSheet.create({message: {marginHorizontal: spacing.xs}});

export default FieldMessage;
