import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {SlotOfferRead} from '../../api/generated/api.schemas';
import AppointmentSummary from '../../components/appointments/AppointmentSummary';
import AppText from '../../components/AppText';
import ClinicCard from '../../components/ClinicCard';
import ClinicTimeNotice from '../../components/feedback/ClinicTimeNotice';
import EmptyState from '../../components/feedback/EmptyState';
import Notice from '../../components/feedback/Notice';
import Card from '../../components/layout/Card';
import Hero from '../../components/layout/Hero';
import {useDayLabel} from '../../hooks/useDayLabel';
import {useFormatter} from '../../hooks/useFormatter';

const SlotOfferDetails: FC<{offer: SlotOfferRead}> = ({offer}) => {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatter();
  const getDayLabel = useDayLabel();
  const {canAccept, replacedStart} = offer;

  if (!canAccept && offer.status !== 'accepted') {
    return (
      <EmptyState
        tone="neutral"
        icon="calendar-remove-outline"
        title={t('waitlist.offer.gone')}
        message={t('waitlist.offer.goneHint')}
      />
    );
  }
  return (
    <>
      <Hero>
        <AppText role="heading" variant="display" color="onHeader">
          {t(canAccept ? 'waitlist.offer.title' : 'waitlist.offer.accepted')}
        </AppText>
        {canAccept && (
          <AppText color="onHeader">{t('waitlist.offer.hint')}</AppText>
        )}
      </Hero>
      <Card>
        <AppText color="secondaryText">
          {getDayLabel(offer.start, 'longWeekday')}
        </AppText>
        <AppointmentSummary appointment={offer} />
        {canAccept && replacedStart ? (
          <Notice
            tone="info"
            icon="swap-horizontal"
            message={t('waitlist.offer.replaces', {
              date: formatDateTime(replacedStart, 'longDay'),
            })}
          />
        ) : null}
      </Card>
      <ClinicTimeNotice />
      <ClinicCard />
    </>
  );
};

export default SlotOfferDetails;
