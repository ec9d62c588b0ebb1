import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useListToothProcedures} from '../../../api/generated/plans';
import {toggleTooth} from '../../../components/plans/teeth';
import ToothChart from '../../../components/plans/ToothChart';
import type {ItemValues} from '../PlanItemRow';

interface Props {
  patientId: string;
  items: ItemValues[];
  selectedTeeth: number[];
  onChange(teeth: number[]): void;
}

/** Picks the next item's teeth, among this plan's items and the patient's completed work. */
const EditorChart: FC<Props> = ({
  patientId,
  items,
  selectedTeeth,
  onChange,
}) => {
  const {t} = useTranslation();
  const history = useListToothProcedures(patientId).data?.items ?? [];
  return (
    <ToothChart
      procedures={[
        ...history.filter(({completedAt}) => completedAt),
        ...items,
        {teeth: selectedTeeth},
      ]}
      selectedTeeth={selectedTeeth}
      onPressTooth={tooth => onChange(toggleTooth(selectedTeeth, tooth))}
      hint={t('plans.teeth.pickHint')}
    />
  );
};

export default EditorChart;
