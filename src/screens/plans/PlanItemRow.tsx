import type {FC, ReactNode} from 'react';
import type {PlanItemRead} from '../../api/generated/api.schemas';
import AmountRow from '../../components/billing/AmountRow';
import {useToothLabels} from '../../components/plans/useToothLabels';
import {useFormatter} from '../../hooks/useFormatter';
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
    <AmountRow
      {...rowProps}
      name={item.procedure}
      amount={formatMoney(calculateTotal([item]))}
      caption={item.description ? `${details}\n${item.description}` : details}
    />
  );
};

export default PlanItemRow;
