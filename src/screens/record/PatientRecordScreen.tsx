import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetPatient} from '../../api/generated/patients';
import CardSkeleton from '../../components/feedback/CardSkeleton';
import ListSkeleton from '../../components/feedback/ListSkeleton';
import QueryView from '../../components/feedback/QueryView';
import Skeleton from '../../components/feedback/Skeleton';
import IconButton from '../../components/IconButton';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import type {ScreenProps} from '../../types/navigation';
import RecordMenu from './RecordMenu';
import RecordSections from './RecordSections';
import type {Section} from './sections';

const PatientRecordScreen: FC<ScreenProps<'PatientRecord'>> = ({
  navigation,
  route,
}) => {
  const {t} = useTranslation();
  const {patientId} = route.params;
  const query = useGetPatient(patientId);
  const [section, setSection] = useState<Section>('timeline');
  const title =
    query.data && section !== 'timeline' ? query.data.name : t('record.title');

  const actions = query.data && (
    <>
      <IconButton
        icon="pencil-outline"
        color="onHeader"
        label={t('patients.edit')}
        onPress={() => navigation.navigate('EditPatient', {patientId})}
      />
      <RecordMenu
        patient={{id: patientId, name: query.data.name}}
        isArchived={query.data.archivedAt !== null}
      />
    </>
  );

  return (
    <Screen
      header={<Header title={title} actions={actions} />}
      dataUpdatedAt={query.dataUpdatedAt}>
      <QueryView
        query={query}
        skeleton={
          <>
            <CardSkeleton contentHeight={56} />
            <Skeleton height={76} />
            <ListSkeleton rowCount={4} />
          </>
        }>
        {patient => (
          <RecordSections
            key={patient.id}
            details={patient}
            section={section}
            onChange={setSection}
          />
        )}
      </QueryView>
    </Screen>
  );
};

export default PatientRecordScreen;
