import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {
  ClockEntryRead,
  ClockStatusRead,
} from '../../api/generated/api.schemas';
import {useCreateClockEntry} from '../../api/generated/timeclock';
import WriteButton from '../../components/WriteButton';
import type {LocationResult} from '../../device/location';
import {useFormatter} from '../../hooks/useFormatter';
import {useWrite} from '../../hooks/useWrite';
import {showToast} from '../../utils/toast';
import {KIND_ICONS} from './ClockEntryRow';
import {useUnitFormatter} from './useUnitFormatter';

interface Props {
  status: ClockStatusRead;
  refreshLocation(): Promise<LocationResult>;
}

/** Stays enabled outside the radius, because the server stores rejected entries too. */
const ClockButton: FC<Props> = ({
  status: {nextKind, area},
  refreshLocation,
}) => {
  const {t} = useTranslation();
  const {formatTime} = useFormatter();
  const {formatDistance} = useUnitFormatter();
  const [isLocating, setIsLocating] = useState(false);

  const reportOutcome = (entry: ClockEntryRead): void => {
    if (!entry.rejectionReason) {
      showToast(
        'success',
        t(`timeclock.summary.${entry.kind}`, {time: formatTime(entry.at)}),
      );
      return;
    }
    const message = t(`timeclock.rejections.${entry.rejectionReason}.message`, {
      distance: formatDistance(entry.distanceM ?? 0),
      accuracy: formatDistance(entry.accuracyM ?? 0),
      radius: formatDistance(area.radiusM),
    });
    showToast('error', message);
  };
  const write = useWrite(useCreateClockEntry(), {onSuccess: reportOutcome});

  const submitEntry = async (): Promise<void> => {
    setIsLocating(true);
    const {position, failure} = await refreshLocation();
    setIsLocating(false);
    if (failure) {
      showToast('error', t(`common.location.${failure}.title`));
    } else {
      await write.submit({
        data: {id: write.requestId, kind: nextKind, ...position},
      });
    }
  };

  return (
    <WriteButton
      icon={KIND_ICONS[nextKind]}
      label={t(`timeclock.submit.${nextKind}`)}
      isPending={isLocating || write.isPending}
      onPress={submitEntry}
    />
  );
};

export default ClockButton;
