import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {TitleRead} from '../../api/generated/api.schemas';
import Notice from '../../components/feedback/Notice';
import PixPanel from './PixPanel';
import SlipPanel from './SlipPanel';

/** The ways to pay an outstanding title, as children of a Card. */
const PaymentOptions: FC<{title: TitleRead}> = ({title}) => {
  const {t} = useTranslation();
  const {slipLine, pixPayload, canRecordPayment} = title;

  if (!slipLine && !pixPayload && !canRecordPayment) {
    return (
      <Notice
        tone="primary"
        icon="storefront-outline"
        message={t('billing.payAtClinic')}
      />
    );
  }
  return (
    <>
      {slipLine ? <SlipPanel slipLine={slipLine} /> : null}
      {pixPayload ? (
        <PixPanel
          payload={pixPayload}
          hint={t(
            slipLine ? 'billing.pix.alternativeHint' : 'billing.pix.hint',
          )}
        />
      ) : null}
    </>
  );
};

export default PaymentOptions;
