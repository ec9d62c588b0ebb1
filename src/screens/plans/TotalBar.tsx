import type {FC, PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import AppText from '../../components/AppText';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import {useFormatter} from '../../hooks/useFormatter';
import {COMPACT_MAX_FONT_SCALE} from '../../theme/tokens';

const MIN_ACTION_WIDTH = 140;

/** A footer's row: the plan's total beside the main action. */
const TotalBar: FC<PropsWithChildren<{total: string}>> = ({
  total,
  children,
}) => {
  const {t} = useTranslation();
  const {formatMoney} = useFormatter();
  const flexBasis = MIN_ACTION_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row gap="lg" wraps>
      <Column accessible aria-live="polite">
        <AppText
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {t('plans.total')}
        </AppText>
        <AppText
          variant="title"
          isTabular
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {formatMoney(total)}
        </AppText>
      </Column>
      <View style={[styles.action, {flexBasis}]}>{children}</View>
    </Row>
  );
};

const styles = StyleSheet.create({
  action: {flexGrow: 1, flexShrink: 1},
});

export default TotalBar;
