import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {ClockAreaRead} from '../../api/generated/api.schemas';
import Notice from '../../components/feedback/Notice';
import type {Position} from '../../device/location';
import {computeDistanceM} from './distance';
import {useUnitFormatter} from './useUnitFormatter';

const APPEARANCES = {
  inside: {tone: 'success', icon: 'map-marker-check-outline'},
  outside: {tone: 'error', icon: 'map-marker-off-outline'},
  inaccurate: {tone: 'warning', icon: 'map-marker-question-outline'},
} as const;

interface Props {
  area: ClockAreaRead;
  /** Undefined while it is being determined. */
  position: Position | undefined;
}

/** The live distance and accuracy. */
const LocationStatus: FC<Props> = ({area, position}) => {
  const {t} = useTranslation();
  const {formatDistance} = useUnitFormatter();
  if (!position) {
    return (
      <Notice
        tone="neutral"
        icon="crosshairs-gps"
        title={t('timeclock.location.pending')}
        message={t('timeclock.location.purpose')}
      />
    );
  }
  const {accuracyM} = position;
  const distanceM = computeDistanceM(position, area);
  const stateInsideRadius =
    accuracyM > area.maxAccuracyM ? 'inaccurate' : 'inside';
  const state = distanceM > area.radiusM ? 'outside' : stateInsideRadius;
  return (
    <Notice
      {...APPEARANCES[state]}
      title={t('timeclock.location.distance', {
        distance: formatDistance(distanceM),
      })}
      message={t(`timeclock.location.${state}`, {
        radius: formatDistance(area.radiusM),
        accuracy: formatDistance(accuracyM),
      })}
    />
  );
};

export default LocationStatus;
