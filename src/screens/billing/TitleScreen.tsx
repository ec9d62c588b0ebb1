import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useTitle} from '../../api/titleQueries';
import CardSkeleton from '../../components/feedback/CardSkeleton';
import ListSkeleton from '../../components/feedback/ListSkeleton';
import QueryView from '../../components/feedback/QueryView';
import Header from '../../components/layout/Header';
import Hero from '../../components/layout/Hero';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import type {ScreenProps} from '../../types/navigation';
import RecordPaymentButton from './RecordPaymentButton';
import TitleDetails from './TitleDetails';

const TitleScreen: FC<ScreenProps<'Title'>> = ({route}) => {
  const {t} = useTranslation();
  const query = useTitle(route.params.titleId);

  return (
    <Screen
      key={route.params.titleId}
      header={<Header title={t('billing.title')} />}
      dataUpdatedAt={query.dataUpdatedAt}
      footer={
        query.data?.canRecordPayment && (
          <RecordPaymentButton title={query.data} />
        )
      }>
      <QueryView
        query={query}
        skeleton={
          <>
            <CardSkeleton contentHeight={200} />
            <ListSkeleton rowCount={2} />
          </>
        }>
        {title => (
          <ScrollContent refetch={query.refetch}>
            <Hero />
            <TitleDetails title={title} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
};

export default TitleScreen;
