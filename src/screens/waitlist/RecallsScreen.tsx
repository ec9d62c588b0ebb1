import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {RecallRead} from '../../api/generated/api.schemas';
import {
  useListRecallsInfinite,
  useListWaitlistEntriesInfinite,
} from '../../api/generated/waitlist';
import {PAGED_QUERY} from '../../api/queryClient';
import Avatar from '../../components/Avatar';
import EmptyState from '../../components/feedback/EmptyState';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import ListRow from '../../components/ListRow';
import PagedList from '../../components/PagedList';
import Pill from '../../components/Pill';
import StatusRow from '../../components/StatusRow';
import TabStrip from '../../components/TabStrip';
import {usePreferenceLabels} from '../../components/waitlist/usePreferenceLabels';
import {useDayLabel} from '../../hooks/useDayLabel';
import type {ScreenProps} from '../../types/navigation';
import {getShortName} from '../../utils/names';
import {joinDetails} from '../../utils/text';
import RecallMenu from './RecallMenu';

const RecallsScreen: FC<ScreenProps<'Recalls'>> = ({navigation}) => {
  const {t} = useTranslation();
  const getDayLabel = useDayLabel();
  const {describePreferences} = usePreferenceLabels();
  const [tab, setTab] = useState<'recalls' | 'waitlist'>('recalls');
  const [selectedRecall, setSelectedRecall] = useState<RecallRead | null>(null);
  const recallQuery = useListRecallsInfinite({}, {query: PAGED_QUERY});
  const entryQuery = useListWaitlistEntriesInfinite({}, {query: PAGED_QUERY});

  return (
    <Screen
      header={<Header title={t('waitlist.recalls.title')} />}
      dataUpdatedAt={
        (tab === 'recalls' ? recallQuery : entryQuery).dataUpdatedAt
      }>
      <TabStrip
        tabs={[
          {value: 'recalls', label: t('waitlist.recalls.tab')},
          {value: 'waitlist', label: t('waitlist.title')},
        ]}
        value={tab}
        onChange={setTab}
      />
      {tab === 'recalls' && (
        <PagedList
          query={recallQuery}
          layout="rows"
          getSectionTitle={({isDue}) =>
            t(isDue ? 'waitlist.recalls.due' : 'waitlist.recalls.later')
          }
          renderItem={recall => (
            <StatusRow
              icon="calendar-refresh-outline"
              title={recall.patientName}
              subtitle={joinDetails(
                recall.service,
                getShortName(recall.professionalName),
              )}
              status={
                <Pill
                  tone={recall.isDue ? 'warning' : 'neutral'}
                  label={getDayLabel(recall.dueDate)}
                />
              }
              onPress={() => setSelectedRecall(recall)}
            />
          )}
          emptyState={
            <EmptyState
              icon="calendar-refresh-outline"
              title={t('waitlist.recalls.empty')}
              message={t('waitlist.recalls.emptyHint')}
            />
          }
        />
      )}
      {tab === 'waitlist' && (
        <PagedList
          query={entryQuery}
          layout="rows"
          renderItem={entry => (
            <ListRow
              leading={<Avatar name={entry.patientName} />}
              overline={joinDetails(
                entry.service,
                getShortName(entry.professionalName),
              )}
              title={entry.patientName}
              subtitle={describePreferences(entry)}
              onPress={() =>
                navigation.navigate('PatientRecord', {
                  patientId: entry.patientId,
                })
              }
            />
          )}
          emptyState={
            <EmptyState
              icon="bell-ring-outline"
              title={t('waitlist.empty')}
              message={t('waitlist.emptyHint')}
            />
          }
        />
      )}
      <RecallMenu
        recall={selectedRecall}
        onClose={() => setSelectedRecall(null)}
      />
    </Screen>
  );
};

export default RecallsScreen;
