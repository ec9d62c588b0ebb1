import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import QrCode from '../../components/QrCode';
import {useStyles} from '../../context/ThemeContext';
import type {Theme} from '../../theme/theme';
import {spacing} from '../../theme/tokens';
import {useCopyText} from './useCopyText';

const QR_CODE_SIZE = 100;

interface Props {
  payload: string;
  hint: string;
}

const PixPanel: FC<Props> = ({payload, hint}) => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const copyPayload = useCopyText(payload, t('billing.pix.copied'));

  return (
    <Row gap="md">
      <View
        accessible
        role="img"
        aria-label={t('billing.pix.qrCode')}
        style={styles.quietZone}>
        <QrCode value={payload} size={QR_CODE_SIZE} />
      </View>
      <Column fills gap="sm">
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
        <Button label={t('billing.pix.copy')} onPress={copyPayload} />
      </Column>
    </Row>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    quietZone: {
      padding: 6,
      borderRadius: spacing.sm,
      backgroundColor: colors.paper,
    },
  });

export default PixPanel;
