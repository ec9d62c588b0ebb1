import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {PlanRead} from '../../api/generated/api.schemas';
import {useGenerateQuote} from '../../api/generated/plans';
import WriteButton from '../../components/WriteButton';
import {useWrite} from '../../hooks/useWrite';

const QuoteButton: FC<{plan: PlanRead}> = ({plan}) => {
  const {t} = useTranslation();
  const quote = useWrite(useGenerateQuote(), {
    successMessage: t('plans.quote.success'),
  });
  return (
    <WriteButton
      label={t('plans.quote.action')}
      isPending={quote.isPending}
      onPress={() => quote.submit({planId: plan.id})}
    />
  );
};

export default QuoteButton;
