import type {FC} from 'react';
import type {PreviewInstallmentsParams} from '../../api/generated/api.schemas';
import {usePreviewInstallments} from '../../api/generated/plans';
import {TRANSIENT_QUERY} from '../../api/queryClient';
import SummaryPanel from '../../components/billing/SummaryPanel';
import QueryView from '../../components/feedback/QueryView';
import Skeleton from '../../components/feedback/Skeleton';
import {useFormatter} from '../../hooks/useFormatter';
import {joinDetails} from '../../utils/text';

interface Props {
  planId: string;
  terms: PreviewInstallmentsParams;
}

const InstallmentsPreview: FC<Props> = ({planId, terms}) => {
  const {formatDate, formatMoney} = useFormatter();
  const query = usePreviewInstallments(planId, terms, {
    query: {...TRANSIENT_QUERY, placeholderData: previous => previous},
  });

  return (
    <QueryView query={query} skeleton={<Skeleton height={44} />} isInline>
      {({items}) => (
        <SummaryPanel
          rows={items.map(({number, dueDate, amount}) => ({
            label: joinDetails(
              `${number}/${items.length}`,
              formatDate(dueDate, 'shortDate'),
            ),
            value: formatMoney(amount),
          }))}
        />
      )}
    </QueryView>
  );
};

export default InstallmentsPreview;
