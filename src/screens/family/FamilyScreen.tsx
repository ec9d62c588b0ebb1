import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useListFamilyMembers} from '../../api/generated/home';
import CardSkeleton from '../../components/feedback/CardSkeleton';
import Notice from '../../components/feedback/Notice';
import QueryView from '../../components/feedback/QueryView';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import {useAccountRefresh} from '../../hooks/useAccountRefresh';
import {useMembership, useSelectMembership} from '../../state/session';
import type {ScreenProps} from '../../types/navigation';
import FamilyMemberCard from './FamilyMemberCard';

const FamilyScreen: FC<ScreenProps<'Family'>> = ({navigation}) => {
  const {t} = useTranslation();
  const activeMembership = useMembership();
  const selectMembership = useSelectMembership();
  const query = useListFamilyMembers();
  useAccountRefresh();

  return (
    <Screen
      header={<Header title={t('home.family')} />}
      dataUpdatedAt={query.dataUpdatedAt}>
      <QueryView
        query={query}
        skeleton={
          <>
            <CardSkeleton contentHeight={80} />
            <CardSkeleton contentHeight={80} />
          </>
        }>
        {({items}) => (
          <ScrollContent refetch={query.refetch}>
            {items.map(member => {
              const isActive = member.membershipId === activeMembership.id;
              return (
                <FamilyMemberCard
                  key={member.membershipId}
                  member={member}
                  isActive={isActive}
                  onPress={() =>
                    isActive
                      ? navigation.goBack()
                      : selectMembership(member.membershipId)
                  }
                />
              );
            })}
            <Notice
              tone="primary"
              icon="account-multiple-plus-outline"
              message={t('family.hint')}
            />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
};

export default FamilyScreen;
