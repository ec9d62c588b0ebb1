import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import Banner from '../../components/feedback/Banner';
import Column from '../../components/layout/Column';
import {useFormatter} from '../../hooks/useFormatter';
import AddMenu from './AddMenu';
import AgendaFilter from './AgendaFilter';
import EmptyCatalog from './EmptyCatalog';
import ColumnHeader from './grid/ColumnHeader';
import {type AgendaData, buildColumns, getMinCardMinutes} from './grid/columns';
import {computeGeometry} from './grid/geometry';
import TimeGrid from './grid/TimeGrid';
import type {AgendaView} from './useAgendaView';

interface Props {
  data: AgendaData;
  view: AgendaView;
}

const AgendaGrid: FC<Props> = ({data, view}) => {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {width: windowWidth, fontScale} = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth);
  const columns = buildColumns(data, view.dates, view.professional, formatter);
  if (columns.length === 0) {
    return <EmptyCatalog />;
  }
  const geometry = computeGeometry({
    mode: view.mode,
    width,
    columnCount: columns.length,
    minCardMinutes: getMinCardMinutes(data),
    fontScale,
  });

  return (
    // A hidden tab can report a width of 0.
    <Column
      fills
      onLayout={event => setWidth(event.nativeEvent.layout.width || width)}>
      {columns.every(({cards}) => cards.length === 0) && (
        <Banner
          tone="primary"
          icon="gesture-tap"
          title={t('agenda.empty')}
          message={t('agenda.emptyHint')}
        />
      )}
      <TimeGrid
        key={view.dates.join()}
        columns={columns}
        geometry={geometry}
        selectedDate={view.date}
        corner={<AgendaFilter view={view} professionals={data.professionals} />}
        renderColumnHeader={column => (
          <ColumnHeader column={column} view={view} />
        )}
      />
      <AddMenu date={view.date} professionalId={view.professional?.id} />
    </Column>
  );
};

export default AgendaGrid;
