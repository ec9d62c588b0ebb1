import {useNavigation} from '@react-navigation/native';
import type {FC, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {PatientReference} from '../../types/patients';
import EmptyState from '../feedback/EmptyState';
import FloatingButton, {FLOATING_BUTTON_CLEARANCE} from '../FloatingButton';
import PagedList from '../PagedList';
import TitleRow from './TitleRow';
import TitleTotalsCard from './TitleTotalsCard';
import {useTitleList} from './useTitleList';

interface Props {
  patient: PatientReference;
  header?: ReactNode;
}

/** The finances section of a patient's record. */
const PatientTitleList: FC<Props> = ({patient, header}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {query, totals} = useTitleList({patientId: patient.id});
  const hasTitles = Boolean(query.data?.pages[0]?.items.length);

  return (
    <>
      <PagedList
        query={query}
        layout="rows"
        header={
          <>
            {header}
            {hasTitles && totals && <TitleTotalsCard totals={totals} />}
          </>
        }
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
        getSectionTitle={({status}) => t(`billing.section.${status}`)}
        renderItem={title => <TitleRow title={title} />}
        emptyState={
          <EmptyState
            icon="wallet-outline"
            title={t('billing.empty.all.title')}
            message={t('billing.empty.all.message')}
          />
        }
      />
      <FloatingButton
        icon="plus"
        label={t('billing.newTitle.title')}
        onPress={() => navigation.navigate('NewTitle', {patient})}
      />
    </>
  );
};

export default PatientTitleList;
