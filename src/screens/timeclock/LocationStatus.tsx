import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {ClockAreaRead} from '../../api/generated/api.schemas';
import LocationFailureNotice from '../../components/feedback/LocationFailureNotice';
import Notice from '../../components/feedback/Notice';
import {computeDistanceM} from './distance';
import type {LiveLocation} from './useLiveLocation';
import {useUnitFormatter} from './useUnitFormatter';

const APPEARANCES = {
  inside: {tone: 'success', icon: 'map-marker-check-outline'},
  outside: {tone: 'error', icon: 'map-marker-off-outline'},
  inaccurate: {tone: 'warning', icon: 'map-marker-question-outline'},
} as const;

interface Props {
  area: ClockAreaRead;
  liveLocation: LiveLocation;
}

/** The live distance and accuracy, or why there is no position. */
const LocationStatus: FC<Props> = ({
  area,
  liveLocation: {result, refreshLocation},
}) => {
  const {t} = useTranslation();
  const {formatDistance} = useUnitFormatter();
  if (!result) {
    return (
      <Notice
        tone="neutral"
        icon="crosshairs-gps"
        title={t('timeclock.location.pending')}
        message={t('timeclock.location.purpose')}
      />
    );
  }
  if (result.failure) {
    return (
      <LocationFailureNotice
        failure={result.failure}
        onRetry={refreshLocation}
      />
    );
  }
  const {accuracyM} = result.position;
  const distanceM = computeDistanceM(result.position, area);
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
