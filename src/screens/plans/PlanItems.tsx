import {type FC, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {PlanItemRead, PlanRead} from '../../api/generated/api.schemas';
import {useCompletePlanItem} from '../../api/generated/plans';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Column from '../../components/layout/Column';
import RowGroup from '../../components/layout/RowGroup';
import SectionHeader from '../../components/layout/SectionHeader';
import ListRow from '../../components/ListRow';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import {useDayLabel} from '../../hooks/useDayLabel';
import {useFormatter} from '../../hooks/useFormatter';
import {useWrite} from '../../hooks/useWrite';
import {COMPACT_MAX_FONT_SCALE} from '../../theme/tokens';
import {joinDetails} from '../../utils/text';
import PlanItemRow from './PlanItemRow';

interface Props {
  plan: PlanRead;
  hasTotal: boolean;
}

/** The plan's items, which staff complete one by one. */
const PlanItems: FC<Props> = ({plan, hasTotal}) => {
  const {t} = useTranslation();
  const {formatMoney} = useFormatter();
  const getDayLabel = useDayLabel();
  const [selectedItem, setSelectedItem] = useState<PlanItemRead | null>(null);
  const closeSheet = (): void => setSelectedItem(null);
  const completion = useWrite(useCompletePlanItem(), {
    successMessage: t('plans.complete.success'),
    onSuccess: closeSheet,
  });

  const renderItem = (item: PlanItemRead): ReactElement =>
    item.completedAt ? (
      <PlanItemRow
        key={item.id}
        item={item}
        overline={joinDetails(
          t('plans.teeth.mark.completed'),
          getDayLabel(item.completedAt),
        )}
        leading={<Icon name="check-circle" tone="success" />}
      />
    ) : (
      <PlanItemRow
        key={item.id}
        item={item}
        leading={
          plan.approvedAt && <Icon name="circle-outline" color="outline" />
        }
        onPress={
          plan.canCompleteItems ? () => setSelectedItem(item) : undefined
        }
      />
    );

  return (
    <>
      <Column>
        <SectionHeader title={t('plans.items')} />
        {plan.canCompleteItems && (
          <AppText variant="caption" color="secondaryText">
            {t('plans.complete.hint')}
          </AppText>
        )}
      </Column>
      <RowGroup>
        {plan.items.map(renderItem)}
        {hasTotal && (
          <ListRow
            title={t('plans.total')}
            trailing={
              <AppText
                variant="title"
                isTabular
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
                {formatMoney(plan.total)}
              </AppText>
            }
          />
        )}
      </RowGroup>
      {selectedItem && (
        <ConfirmSheet
          isOpen
          onClose={closeSheet}
          title={t('plans.complete.title', {procedure: selectedItem.procedure})}
          message={t('plans.complete.message')}
          confirmLabel={t('plans.complete.action')}
          isPending={completion.isPending}
          onConfirm={() =>
            completion.submit({planId: plan.id, itemId: selectedItem.id})
          }
        />
      )}
    </>
  );
};

export default PlanItems;
