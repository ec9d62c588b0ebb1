import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TitleStatus} from '../../api/generated/api.schemas';
import TitleRow from '../../components/billing/TitleRow';
import TitleTotalsCard from '../../components/billing/TitleTotalsCard';
import {useTitleList} from '../../components/billing/useTitleList';
import CardSkeleton from '../../components/feedback/CardSkeleton';
import EmptyState from '../../components/feedback/EmptyState';
import FloatingButton, {
  FLOATING_BUTTON_CLEARANCE,
} from '../../components/FloatingButton';
import IconButton from '../../components/IconButton';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import PagedList from '../../components/PagedList';
import PatientPickerSheet from '../../components/patients/PatientPickerSheet';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useMembership} from '../../state/session';
import type {ScreenProps} from '../../types/navigation';
import type {PatientReference} from '../../types/patients';
import TitleFilters from './TitleFilters';

const BillingScreen: FC<ScreenProps<'Billing'>> = ({navigation}) => {
  const {t} = useTranslation();
  const {role} = useMembership();
  const patientPicker = useDisclosure();
  const [status, setStatus] = useState<TitleStatus>();
  const [patient, setPatient] = useState<PatientReference>();
  const {query, totals, isLoadingTotals} = useTitleList({
    status,
    patientId: patient?.id,
  });
  const isEmpty = query.data?.pages[0]?.items.length === 0;

  const headerActions = (
    <>
      {role === 'manager' && (
        <IconButton
          icon="chart-box-outline"
          color="onHeader"
          label={t('reports.title')}
          onPress={() => navigation.navigate('Reports')}
        />
      )}
      <IconButton
        icon="magnify"
        color="onHeader"
        label={t('billing.filter.byPatient')}
        onPress={patientPicker.open}
      />
    </>
  );

  return (
    <Screen
      header={<Header title={t('tabs.billing')} actions={headerActions} />}
      dataUpdatedAt={query.dataUpdatedAt}>
      <PagedList
        key={patient?.id}
        query={query}
        layout="rows"
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
        header={
          <>
            <TitleFilters
              status={status}
              onChangeStatus={setStatus}
              overdueCount={totals?.overdueCount ?? 0}
              patient={patient}
              onClearPatient={() => setPatient(undefined)}
            />
            {isLoadingTotals && <CardSkeleton contentHeight={60} />}
            {totals && !isEmpty && <TitleTotalsCard totals={totals} />}
          </>
        }
        getSectionTitle={title => t(`billing.section.${title.status}`)}
        renderItem={title => <TitleRow title={title} showsPatient={!patient} />}
        emptyState={
          <EmptyState
            icon="cash-multiple"
            title={t(`billing.empty.${status ?? 'all'}.title`)}
            message={t(`billing.empty.${status ?? 'all'}.message`)}
          />
        }
      />
      <FloatingButton
        icon="plus"
        label={t('billing.newTitle.title')}
        onPress={() => navigation.navigate('NewTitle', {patient})}
      />
      <PatientPickerSheet
        isOpen={patientPicker.isOpen}
        onClose={patientPicker.close}
        onSelect={setPatient}
        allowsRegistration={false}
      />
    </Screen>
  );
};

export default BillingScreen;
