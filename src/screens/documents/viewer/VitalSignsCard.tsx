import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {VitalSigns} from '../../../api/generated/api.schemas';
import AppText from '../../../components/AppText';
import Card from '../../../components/layout/Card';
import Column from '../../../components/layout/Column';
import Row from '../../../components/layout/Row';
import {useStyles} from '../../../context/ThemeContext';
import {useFormatter} from '../../../hooks/useFormatter';
import type {Theme} from '../../../theme/theme';
import {radii, spacing} from '../../../theme/tokens';
import {VITAL_SIGNS} from '../vitalSigns';

const VitalSignsCard: FC<{vitalSigns: VitalSigns}> = ({vitalSigns}) => {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  const styles = useStyles(createStyles);

  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t('documents.vitalSigns.title')}
      </AppText>
      <Row wraps style={styles.grid}>
        {VITAL_SIGNS.map(({name, unit}) => {
          const value = vitalSigns[name];
          return value ? (
            <Column key={name} accessible style={styles.tile}>
              <AppText variant="caption" tone="primary">
                {t(`documents.vitalSigns.${name}`)}
              </AppText>
              <AppText variant="heading" tone="primary">
                {formatNumber(value, 2)} {unit}
              </AppText>
            </Column>
          ) : null;
        })}
      </Row>
    </Card>
  );
};

const createStyles = ({tones}: Theme) =>
  StyleSheet.create({
    grid: {alignItems: 'stretch'},
    tile: {
      flexGrow: 1,
      flexBasis: '40%',
      padding: spacing.md,
      borderRadius: radii.control,
      backgroundColor: tones.primary.background,
    },
  });

export default VitalSignsCard;
