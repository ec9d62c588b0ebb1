import type {FC} from 'react';
import CardSkeleton from '../../../components/feedback/CardSkeleton';
import QueryView, {
  type QueryState,
} from '../../../components/feedback/QueryView';
import Header from '../../../components/layout/Header';
import Screen from '../../../components/layout/Screen';
import EmptyCatalog from '../EmptyCatalog';

interface Props {
  title: string;
  query: QueryState<unknown>;
}

/** Replaces a form while `query` has no data, or while the clinic has nobody to book. */
const FormPlaceholder: FC<Props> = ({title, query}) => (
  <Screen header={<Header title={title} />}>
    <QueryView
      query={query}
      skeleton={
        <>
          <CardSkeleton contentHeight={180} />
          <CardSkeleton contentHeight={180} />
        </>
      }>
      {() => <EmptyCatalog />}
    </QueryView>
  </Screen>
);

export default FormPlaceholder;
