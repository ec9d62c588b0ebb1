import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentRead} from '../../../api/generated/api.schemas';
import FigureBand from '../../../components/FigureBand';
import {useFormatter} from '../../../hooks/useFormatter';

const STAGE_FIELDS = ['checkedInAt', 'inRoomAt', 'finishedAt'] as const;

const StageTimes: FC<{appointment: AppointmentRead}> = ({appointment}) => {
  const {t} = useTranslation();
  const {formatTime} = useFormatter();
  const figures = STAGE_FIELDS.map(field => ({
    label: t(`agenda.detail.${field}`),
    value: appointment[field] && formatTime(appointment[field]),
  }));
  return (
    figures.some(({value}) => value) && (
      <FigureBand figures={figures} variant="title" />
    )
  );
};

export default StageTimes;
