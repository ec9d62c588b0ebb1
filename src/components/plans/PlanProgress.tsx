import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {PlanRead} from '../../api/generated/api.schemas';
import {COMPACT_MAX_FONT_SCALE} from '../../theme/tokens';
import AppText from '../AppText';
import Column from '../layout/Column';
import Row from '../layout/Row';
import ProgressBar from '../ProgressBar';

interface Props {
  plan: PlanRead;
  label: string;
}

/** `label` and the count of completed items, above a bar. */
const PlanProgress: FC<Props> = ({plan, label}) => {
  const {t} = useTranslation();
  const countText = t('plans.progress', {
    completed: plan.completedItemCount,
    count: plan.items.length,
  });
  return (
    <Column gap="sm">
      <Row>
        <Column fills>
          <AppText variant="bodyStrong">{label}</AppText>
        </Column>
        <AppText
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {countText}
        </AppText>
      </Row>
      <ProgressBar
        progress={plan.completedItemCount / plan.items.length}
        label={t('plans.progressLabel')}
      />
    </Column>
  );
};

export default PlanProgress;
