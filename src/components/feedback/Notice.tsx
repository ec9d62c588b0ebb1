import type {FC, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import type {Tone} from '../../theme/colors';
import {radii, spacing} from '../../theme/tokens';
import type {IconName} from '../../types/icons';
import AppText from '../AppText';
import Icon from '../Icon';
import Column from '../layout/Column';
import Row from '../layout/Row';

interface Props {
  tone: Tone;
  icon: IconName;
  title?: string;
  message?: string;
  trailing?: ReactNode;
}

/** A tinted panel with a short message. */
const Notice: FC<Props> = ({tone, icon, title, message, trailing}) => {
  const {tones} = useTheme();
  return (
    <Row
      gap="md"
      aria-live="polite"
      style={[styles.panel, {backgroundColor: tones[tone].background}]}>
      <Icon name={icon} size={22} tone={tone} />
      <Column fills>
        {title ? (
          <AppText variant="bodyStrong" tone={tone}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText variant={title ? 'caption' : 'body'} tone={tone}>
            {message}
          </AppText>
        ) : null}
      </Column>
      {trailing}
    </Row>
  );
};

const styles = StyleSheet.create({
  panel: {padding: spacing.md, borderRadius: radii.control},
});

export default Notice;
