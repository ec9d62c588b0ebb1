import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import AppText from '../../components/AppText';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import Logo from '../../components/Logo';
import {spacing} from '../../theme/tokens';

/** On a shorter screen, the full brand would push the form's buttons out of view. */
const MIN_FULL_BRAND_WINDOW_HEIGHT = 700;

const Brand: FC = () => {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const name = (
    <AppText variant="hero" color="onHeader">
      Prontia
    </AppText>
  );

  if (height < MIN_FULL_BRAND_WINDOW_HEIGHT) {
    return (
      <Row gap="md" style={styles.compactBrand}>
        <Logo size={36} />
        {name}
      </Row>
    );
  }
  return (
    <Column gap="lg" style={styles.fullBrand}>
      <Logo size={56} />
      <Column>
        {name}
        <AppText variant="reading" color="onHeader">
          {t('auth.tagline')}
        </AppText>
      </Column>
    </Column>
  );
};

const styles = StyleSheet.create({
  compactBrand: {paddingHorizontal: spacing.sm},
  fullBrand: {
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: '12%',
  },
});

export default Brand;
