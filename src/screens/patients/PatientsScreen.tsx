import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {PatientRead} from '../../api/generated/api.schemas';
import EmptyState from '../../components/feedback/EmptyState';
import FloatingButton, {
  FLOATING_BUTTON_CLEARANCE,
} from '../../components/FloatingButton';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import PagedList from '../../components/PagedList';
import PatientRow from '../../components/patients/PatientRow';
import {usePatientSearch} from '../../components/patients/usePatientSearch';
import SearchBar from '../../components/SearchBar';
import TabStrip from '../../components/TabStrip';
import WriteButton from '../../components/WriteButton';
import type {ScreenProps} from '../../types/navigation';
import {normalizeText} from '../../utils/text';

const TABS = ['active', 'archived'] as const;

const EMPTY_ICONS = {
  active: 'account-multiple-outline',
  archived: 'archive-outline',
  search: 'account-search-outline',
} as const;

const getInitial = ({name}: PatientRead): string =>
  normalizeText(name).charAt(0).toUpperCase();

const PatientsScreen: FC<ScreenProps<'Patients'>> = ({navigation}) => {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [tab, setTab] = useState<(typeof TABS)[number]>('active');
  const query = usePatientSearch(searchText, tab === 'archived');
  const firstPatient = query.data?.pages[0]?.items[0];
  const emptyKind = searchText.trim() ? 'search' : tab;

  const openRegistration = (): void =>
    navigation.navigate('NewPatient', {searchText});

  return (
    <Screen
      header={
        <>
          <Header title={t('tabs.patients')} />
          <SearchBar
            value={searchText}
            onChange={setSearchText}
            placeholder={t('patients.search')}
          />
        </>
      }
      dataUpdatedAt={query.dataUpdatedAt}>
      <TabStrip
        tabs={TABS.map(value => ({value, label: t(`patients.tab.${value}`)}))}
        value={tab}
        onChange={setTab}
      />
      <PagedList
        // A new result starts at the top.
        key={firstPatient?.id}
        query={query}
        layout="rows"
        bottomPadding={firstPatient ? FLOATING_BUTTON_CLEARANCE : 0}
        getSectionTitle={getInitial}
        renderItem={patient => (
          <PatientRow
            patient={patient}
            onPress={() =>
              navigation.navigate('PatientRecord', {patientId: patient.id})
            }
          />
        )}
        emptyState={
          <EmptyState
            icon={EMPTY_ICONS[emptyKind]}
            title={t(`patients.empty.${emptyKind}.title`)}
            message={t(`patients.empty.${emptyKind}.message`)}>
            {tab === 'active' && (
              <WriteButton
                label={t('patients.new')}
                onPress={openRegistration}
              />
            )}
          </EmptyState>
        }
      />
      {firstPatient && (
        <FloatingButton
          icon="account-plus-outline"
          label={t('patients.new')}
          onPress={openRegistration}
        />
      )}
    </Screen>
  );
};

export default PatientsScreen;
