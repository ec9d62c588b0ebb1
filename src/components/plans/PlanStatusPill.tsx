import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {PlanStatus} from '../../api/generated/api.schemas';
import type {Tone} from '../../theme/colors';
import Pill from '../Pill';

const STATUS_TONES: Record<PlanStatus, Tone> = {
  draft: 'neutral',
  proposed: 'info',
  approved: 'primary',
  in_progress: 'warning',
  done: 'success',
  cancelled: 'neutral',
};

const PlanStatusPill: FC<{status: PlanStatus}> = ({status}) => {
  const {t} = useTranslation();
  return (
    <Pill tone={STATUS_TONES[status]} label={t(`plans.status.${status}`)} />
  );
};

export default PlanStatusPill;
