import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Column from '../../components/layout/Column';
import Touchable from '../../components/Touchable';
import {useStyles} from '../../context/ThemeContext';
import type {Theme} from '../../theme/theme';
import {radii, spacing} from '../../theme/tokens';
import {formatSlipLine} from './slipLine';
import {useCopyText} from './useCopyText';

/** Shows the line in groups, and copies only its digits, which is what banks' apps accept. */
const SlipPanel: FC<{slipLine: string}> = ({slipLine}) => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const copyLine = useCopyText(slipLine, t('billing.slip.copied'));

  return (
    <Touchable
      aria-label={t('billing.slip.copy')}
      onPress={copyLine}
      style={styles.panel}>
      <Column fills>
        <AppText variant="caption" tone="primary">
          {t('billing.slip.title')}
        </AppText>
        <AppText variant="bodyStrong" tone="primary">
          {formatSlipLine(slipLine)}
        </AppText>
      </Column>
      <Icon name="content-copy" size={22} tone="primary" />
    </Touchable>
  );
};

const createStyles = ({tones}: Theme) =>
  StyleSheet.create({
    panel: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.md,
      borderRadius: radii.control,
      backgroundColor: tones.primary.background,
    },
  });

export default SlipPanel;
