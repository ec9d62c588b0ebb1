import {useNavigation} from '@react-navigation/native';
import {type FC, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ToothProcedureRead} from '../../api/generated/api.schemas';
import {useListToothProcedures} from '../../api/generated/plans';
import {useDayLabel} from '../../hooks/useDayLabel';
import {joinDetails} from '../../utils/text';
import AppText from '../AppText';
import CardSkeleton from '../feedback/CardSkeleton';
import QueryView from '../feedback/QueryView';
import IconTile from '../IconTile';
import Card from '../layout/Card';
import ListRow from '../ListRow';
import BottomSheet from '../sheets/BottomSheet';
import SheetRows from '../sheets/SheetRows';
import {MARK_STYLES} from './teeth';
import ToothChart from './ToothChart';
import {useToothLabels} from './useToothLabels';

/** The chart of all of a patient's plans, with the history of the selected tooth. */
const ToothHistoryCard: FC<{patientId: string}> = ({patientId}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const getDayLabel = useDayLabel();
  const {getToothName} = useToothLabels();
  const query = useListToothProcedures(patientId);
  const [tooth, setTooth] = useState<number | null>(null);
  const procedures = query.data?.items ?? [];
  const history = procedures.filter(
    ({teeth}) => tooth && teeth.includes(tooth),
  );

  const renderProcedure = (procedure: ToothProcedureRead): ReactElement => {
    const mark = procedure.completedAt ? 'completed' : 'planned';
    return (
      <ListRow
        key={procedure.id}
        leading={<IconTile {...MARK_STYLES[mark]} />}
        title={procedure.procedure}
        subtitle={joinDetails(
          t(`plans.teeth.mark.${mark}`),
          getDayLabel(procedure.completedAt ?? procedure.plannedAt),
          procedure.professionalName,
        )}
        onPress={() => {
          setTooth(null);
          navigation.navigate('Plan', {planId: procedure.planId});
        }}
      />
    );
  };

  return (
    <QueryView
      query={query}
      skeleton={<CardSkeleton contentHeight={130} />}
      isInline>
      {() => (
        <Card>
          <AppText role="heading" variant="heading">
            {t('plans.teeth.chart')}
          </AppText>
          <ToothChart
            procedures={procedures}
            onPressTooth={setTooth}
            hint={t('plans.teeth.historyHint')}
          />
          {tooth !== null && (
            <BottomSheet
              isOpen
              onClose={() => setTooth(null)}
              title={getToothName(tooth)}
              subtitle={
                history.length === 0 ? t('plans.teeth.noHistory') : undefined
              }>
              <SheetRows>{history.map(renderProcedure)}</SheetRows>
            </BottomSheet>
          )}
        </Card>
      )}
    </QueryView>
  );
};

export default ToothHistoryCard;
