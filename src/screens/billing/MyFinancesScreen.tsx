import type {InfiniteData} from '@tanstack/react-query';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {PageTitleRead, TitleRead} from '../../api/generated/api.schemas';
import {isOutstanding} from '../../components/billing/titleStatus';
import {useTitleList} from '../../components/billing/useTitleList';
import EmptyState from '../../components/feedback/EmptyState';
import Notice from '../../components/feedback/Notice';
import Card from '../../components/layout/Card';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import PagedList from '../../components/PagedList';
import type {ScreenProps} from '../../types/navigation';
import BalanceHero from './BalanceHero';
import MyTitleRow from './MyTitleRow';
import NextTitleCard from './NextTitleCard';

const omitTitle = (
  list: InfiniteData<PageTitleRead>,
  {id}: TitleRead,
): InfiniteData<PageTitleRead> => ({
  ...list,
  pages: list.pages.map(page => ({
    ...page,
    items: page.items.filter(title => title.id !== id),
  })),
});

const MyFinancesScreen: FC<ScreenProps<'MyFinances'>> = () => {
  const {t} = useTranslation();
  const {query, totals} = useTitleList();
  // The server lists outstanding titles first, from the earliest due date.
  const firstTitle = query.data?.pages[0]?.items[0];
  const nextTitle =
    firstTitle && isOutstanding(firstTitle) ? firstTitle : undefined;
  const isEmpty = query.data && !firstTitle;

  const summary = (
    <>
      <BalanceHero amount={totals?.outstandingAmount} />
      {nextTitle && <NextTitleCard title={nextTitle} />}
      {firstTitle && !nextTitle && (
        <Card>
          <Notice
            tone="success"
            icon="check-circle-outline"
            title={t('billing.mine.settled')}
            message={t('billing.mine.settledHint')}
          />
        </Card>
      )}
    </>
  );

  return (
    <Screen
      header={<Header title={t('billing.mine.title')} />}
      dataUpdatedAt={query.dataUpdatedAt}>
      <PagedList
        query={
          nextTitle && query.data
            ? {...query, data: omitTitle(query.data, nextTitle)}
            : query
        }
        layout="rows"
        header={!isEmpty && summary}
        getSectionTitle={({status}) => t(`billing.section.${status}`)}
        renderItem={title => <MyTitleRow title={title} />}
        emptyState={
          isEmpty ? (
            <EmptyState
              icon="wallet-outline"
              title={t('billing.mine.empty')}
              message={t('billing.mine.emptyHint')}
            />
          ) : (
            <></>
          )
        }
      />
    </Screen>
  );
};

export default MyFinancesScreen;
