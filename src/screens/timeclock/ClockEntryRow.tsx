import type {ComponentProps, FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {ClockEntryRead} from '../../api/generated/api.schemas';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import IconTile from '../../components/IconTile';
import Row from '../../components/layout/Row';
import ListRow from '../../components/ListRow';
import {useFormatter} from '../../hooks/useFormatter';
import {joinDetails} from '../../utils/text';
import {useUnitFormatter} from './useUnitFormatter';

export const KIND_ICONS = {in: 'login', out: 'logout'} as const;

const REJECTION_ICONS = {
  outside_radius: 'map-marker-off-outline',
  low_accuracy: 'map-marker-question-outline',
  duplicate: 'content-duplicate',
  wrong_kind: 'swap-horizontal',
} as const;

const getAppearance = ({
  kind,
  rejectionReason,
  voidedAt,
}: ClockEntryRead): ComponentProps<typeof IconTile> => {
  if (rejectionReason) {
    return {icon: REJECTION_ICONS[rejectionReason], tone: 'error'};
  }
  if (voidedAt) {
    return {icon: 'cancel', tone: 'neutral'};
  }
  return {icon: KIND_ICONS[kind], tone: kind === 'in' ? 'success' : 'neutral'};
};

interface Props {
  entry: ClockEntryRead;
  /** The date of the list. An entry on another date shows its own. */
  date: string;
  onPress?(): unknown;
}

const ClockEntryRow: FC<Props> = ({entry, date, onPress}) => {
  const {t} = useTranslation();
  const {formatDate, formatTime, getClinicDate} = useFormatter();
  const {formatDistance} = useUnitFormatter();
  const {
    at,
    distanceM,
    rejectionReason,
    addedByName,
    addReason,
    voidedByName,
    voidReason,
  } = entry;

  return (
    <ListRow
      leading={<IconTile {...getAppearance(entry)} />}
      title={
        rejectionReason
          ? t(`timeclock.rejections.${rejectionReason}.title`)
          : t(`timeclock.kind.${entry.kind}`)
      }
      subtitle={joinDetails(
        getClinicDate(at) !== date && formatDate(at, 'shortDay'),
        distanceM !== null &&
          t('timeclock.entry.distance', {distance: formatDistance(distanceM)}),
        addedByName &&
          t('timeclock.entry.added', {name: addedByName, reason: addReason}),
        voidedByName &&
          t('timeclock.entry.voided', {name: voidedByName, reason: voidReason}),
      )}
      trailing={
        <Row gap="xs">
          <AppText
            variant="bodyMedium"
            isTabular
            style={entry.voidedAt !== null && styles.voided}>
            {formatTime(at)}
          </AppText>
          {onPress && <Icon name="chevron-right" color="secondaryText" />}
        </Row>
      }
      onPress={onPress}
    />
  );
};

const styles = StyleSheet.create({
  voided: {textDecorationLine: 'line-through'},
});

export default ClockEntryRow;
