import type {FC, ReactNode} from 'react';
import type {PlanItemRead} from '../../api/generated/api.schemas';
import AppText from '../../components/AppText';
import ListRow from '../../components/ListRow';
import {useToothLabels} from '../../components/plans/useToothLabels';
import {useFormatter} from '../../hooks/useFormatter';
import {COMPACT_MAX_FONT_SCALE} from '../../theme/tokens';
import {joinDetails} from '../../utils/text';
import {calculateTotal} from './planTotals';

export type ItemValues = Pick<
  PlanItemRead,
  'procedure' | 'teeth' | 'description' | 'qty' | 'unitPrice'
>;

interface Props {
  item: ItemValues;
  overline?: string;
  leading?: ReactNode;
  onPress?(): void;
}

const PlanItemRow: FC<Props> = ({item, ...rowProps}) => {
  const {formatMoney} = useFormatter();
  const {formatTeeth} = useToothLabels();
  const details = joinDetails(
    formatTeeth(item.teeth),
    `${item.qty}\u00a0×\u00a0${formatMoney(item.unitPrice)}`,
  );

  return (
    <ListRow
      {...rowProps}
      title={item.procedure}
      subtitle={item.description ? `${details}\n${item.description}` : details}
      trailing={
        <AppText
          variant="bodyStrong"
          isTabular
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {formatMoney(calculateTotal([item]))}
        </AppText>
      }
    />
  );
};

export default PlanItemRow;
