import type {FC, ReactNode} from 'react';
import CardSkeleton from '../feedback/CardSkeleton';
import QueryView, {type QueryState} from '../feedback/QueryView';
import Screen from '../layout/Screen';

interface Props {
  header: ReactNode;
  /** A query that has no data yet. */
  query: QueryState<unknown>;
}

/** The loading, offline or error state of a form, which mounts only with its data. */
const FormFallback: FC<Props> = ({header, query}) => (
  <Screen header={header}>
    <QueryView query={query} skeleton={<CardSkeleton contentHeight={200} />}>
      {() => null}
    </QueryView>
  </Screen>
);

export default FormFallback;
