import {useTranslation} from 'react-i18next';
import type {SlipPreviewRead, TitleRead} from '../../api/generated/api.schemas';
import {usePreviewSlip} from '../../api/generated/billing';
import {TRANSIENT_QUERY} from '../../api/queryClient';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useFormatter} from '../../hooks/useFormatter';
import {countDigits, SLIP_DIGIT_COUNT} from './slipLine';

export interface SlipPreview {
  slip?: SlipPreviewRead;
  errorMessage?: string;
  isLoading: boolean;
}

/** Has the server decode `slipLine` as soon as it is long enough. */
export const useSlipPreview = (
  title: TitleRead,
  slipLine: string,
): SlipPreview => {
  const {t} = useTranslation();
  const {formatMoney} = useFormatter();
  const getErrorMessage = useErrorMessage();
  const {
    data: slip,
    error,
    isLoading,
  } = usePreviewSlip(
    title.id,
    {slipLine},
    {
      query: {
        ...TRANSIENT_QUERY,
        enabled: countDigits(slipLine) >= SLIP_DIGIT_COUNT,
      },
    },
  );

  if (slip?.amount && !slip.matchesBalance) {
    const errorMessage = t('errors.slip_amount_mismatch', {
      amount: formatMoney(slip.amount),
      balance: formatMoney(title.balance),
    });
    return {slip, errorMessage, isLoading};
  }
  return {
    slip,
    errorMessage: error ? getErrorMessage(error) : undefined,
    isLoading,
  };
};
