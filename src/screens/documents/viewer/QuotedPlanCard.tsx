import type {FC} from 'react';
import type {DocumentRead} from '../../../api/generated/api.schemas';
import {usePlanList} from '../../../api/planQueries';
import PlanCard from '../../../components/plans/PlanCard';
import {useMembership} from '../../../state/session';

/** Opens the plan of `quote`, where it is accepted or declined. A withdrawn quote has none. */
const QuotedPlanCard: FC<{quote: DocumentRead}> = ({quote}) => {
  const isPatient = useMembership().role === 'patient';
  const {data} = usePlanList(isPatient ? {} : {patientId: quote.patientId});
  const plan = data?.pages
    .flatMap(page => page.items)
    .find(({quoteDocumentId}) => quoteDocumentId === quote.id);

  return plan && <PlanCard plan={plan} />;
};

export default QuotedPlanCard;
