import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {Divider} from 'react-native-paper';
import type {FamilyMemberRead} from '../../api/generated/api.schemas';
import AppointmentSummary from '../../components/appointments/AppointmentSummary';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Icon from '../../components/Icon';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import {
  PENDING_ITEM_STYLES,
  type PendingKind,
} from '../../components/pendingItemStyles';
import Pill from '../../components/Pill';
import {joinDetails} from '../../utils/text';

const PENDING_KINDS = Object.keys(PENDING_ITEM_STYLES) as PendingKind[];

interface Props {
  member: FamilyMemberRead;
  isActive: boolean;
  onPress(): void;
}

const FamilyMemberCard: FC<Props> = ({member, isActive, onPress}) => {
  const {t} = useTranslation();
  const {patientName, relationship, nextAppointment, pendingItems} = member;
  const pendingKinds = PENDING_KINDS.filter(
    kind => pendingItems[kind].length > 0,
  );

  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <Avatar name={patientName} size={50} />
        <Column fills>
          <AppText variant="heading">{patientName}</AppText>
          <AppText color="secondaryText">
            {joinDetails(
              t(
                relationship
                  ? `family.relationship.${relationship}`
                  : 'family.self',
              ),
              isActive && t('family.active'),
            )}
          </AppText>
        </Column>
        <Icon name={isActive ? 'check-circle' : 'swap-horizontal'} />
      </Row>
      <Divider bold />
      {nextAppointment ? (
        <AppointmentSummary appointment={nextAppointment} />
      ) : (
        <AppText color="secondaryText">{t('home.noAppointment')}</AppText>
      )}
      <Row wraps>
        {pendingKinds.map(kind => {
          const itemCount = pendingItems[kind].length;
          return (
            <Pill
              key={kind}
              {...PENDING_ITEM_STYLES[kind]}
              label={joinDetails(
                t(`family.pending.${kind}`),
                itemCount > 1 && String(itemCount),
              )}
            />
          );
        })}
        {pendingKinds.length === 0 && (
          <Pill
            tone="neutral"
            icon="check"
            label={t('family.nothingPending')}
          />
        )}
      </Row>
    </Card>
  );
};

export default FamilyMemberCard;
