import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useAcceptSlotOffer,
  useDeclineSlotOffer,
  useGetSlotOffer,
} from '../../api/generated/waitlist';
import CardSkeleton from '../../components/feedback/CardSkeleton';
import QueryView from '../../components/feedback/QueryView';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import WriteButton from '../../components/WriteButton';
import {useWrite} from '../../hooks/useWrite';
import type {ScreenProps} from '../../types/navigation';
import SlotOfferDetails from './SlotOfferDetails';

const SlotOfferScreen: FC<ScreenProps<'SlotOffer'>> = ({navigation, route}) => {
  const {t} = useTranslation();
  const {offerId} = route.params;
  const query = useGetSlotOffer(offerId);
  const isRescheduled = Boolean(query.data?.replacedStart);
  const acceptance = useWrite(useAcceptSlotOffer(), {
    onSuccess: ({id}) =>
      navigation.replace('BookingConfirmation', {
        appointmentId: id,
        isRescheduled,
      }),
  });
  const rejection = useWrite(useDeclineSlotOffer(), {
    onSuccess: () => navigation.goBack(),
  });

  return (
    <Screen
      header={<Header title={t('waitlist.title')} />}
      dataUpdatedAt={query.dataUpdatedAt}
      footer={
        query.data?.canAccept && (
          <>
            <WriteButton
              label={t('waitlist.offer.accept')}
              isPending={acceptance.isPending}
              onPress={() => acceptance.submit({offerId})}
            />
            <WriteButton
              variant="text"
              label={t('waitlist.offer.decline')}
              isPending={rejection.isPending}
              onPress={() => rejection.submit({offerId})}
            />
          </>
        )
      }>
      <QueryView query={query} skeleton={<CardSkeleton contentHeight={80} />}>
        {offer => (
          <ScrollContent refetch={query.refetch}>
            <SlotOfferDetails offer={offer} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
};

export default SlotOfferScreen;
