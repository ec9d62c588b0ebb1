import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useListProfessionals} from '../../api/generated/clinics';
import {useGetMonthlyReport} from '../../api/generated/reports';
import ChipGroup from '../../components/ChipGroup';
import Notice from '../../components/feedback/Notice';
import QueryView from '../../components/feedback/QueryView';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import {useToday} from '../../hooks/useNow';
import type {ScreenProps} from '../../types/navigation';
import {getMonth} from '../../utils/months';
import MonthButton from './MonthButton';
import ReportContent from './ReportContent';
import ReportSkeleton from './ReportSkeleton';

const ReportsScreen: FC<ScreenProps<'Reports'>> = () => {
  const {t} = useTranslation();
  const currentMonth = getMonth(useToday());
  const [month, setMonth] = useState(currentMonth);
  const [professionalId, setProfessionalId] = useState<string>();
  const professionals = useListProfessionals().data?.items ?? [];
  const query = useGetMonthlyReport({month, professionalId});

  return (
    <Screen
      header={
        <Header
          title={t('reports.title')}
          actions={
            <MonthButton
              month={month}
              latestMonth={currentMonth}
              onChange={setMonth}
            />
          }
        />
      }
      dataUpdatedAt={query.dataUpdatedAt}>
      <ScrollContent refetch={query.refetch}>
        {professionals.length > 1 && (
          <ChipGroup
            isScrollable
            options={[
              {value: undefined, label: t('today.wholeClinic')},
              ...professionals.map(({id, name}) => ({value: id, label: name})),
            ]}
            value={professionalId}
            onChange={setProfessionalId}
          />
        )}
        {professionalId ? (
          <Notice
            tone="primary"
            icon="information-outline"
            message={t('reports.professionalHint')}
          />
        ) : null}
        <QueryView query={query} skeleton={<ReportSkeleton />} isInline>
          {report => <ReportContent report={report} />}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
};

export default ReportsScreen;
