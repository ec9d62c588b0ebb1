import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_SHORT_TEXT_LENGTH} from '../../api/limits';
import SummaryPanel from '../../components/billing/SummaryPanel';
import Skeleton from '../../components/feedback/Skeleton';
import Input from '../../components/form/Input';
import IconButton from '../../components/IconButton';
import {useDevice} from '../../context/DeviceContext';
import {useFormatter} from '../../hooks/useFormatter';
import {countDigits, SLIP_DIGIT_COUNT} from './slipLine';
import type {SlipPreview} from './useSlipPreview';

interface Props extends SlipPreview {
  slipLine: string;
  onChange(slipLine: string): void;
}

const SlipFields: FC<Props> = ({
  slipLine,
  onChange,
  slip,
  errorMessage,
  isLoading,
}) => {
  const {t} = useTranslation();
  const {formatDate, formatMoney} = useFormatter();
  const {clipboard} = useDevice();

  const pasteLine = async (): Promise<void> =>
    onChange(
      (await clipboard.getString()).trim().slice(0, MAX_SHORT_TEXT_LENGTH),
    );

  return (
    <>
      <Input
        label={t('billing.slip.line')}
        value={slipLine}
        onChangeText={onChange}
        hint={t('billing.slip.digitCount', {
          typed: countDigits(slipLine),
          total: SLIP_DIGIT_COUNT,
        })}
        error={errorMessage}
        inputMode="numeric"
        autoCorrect={false}
        multiline
        maxLength={MAX_SHORT_TEXT_LENGTH}
        trailing={
          <IconButton
            icon="content-paste"
            tone="primary"
            size={20}
            label={t('billing.slip.paste')}
            onPress={pasteLine}
          />
        }
      />
      {isLoading && <Skeleton height={100} />}
      {slip && (
        <SummaryPanel
          rows={[
            {
              label: t('billing.amount'),
              value: slip.amount
                ? formatMoney(slip.amount)
                : t('billing.slip.notStated'),
            },
            {
              label: t('billing.dueDate'),
              value: slip.dueDate
                ? formatDate(slip.dueDate, 'shortDate')
                : t('billing.slip.notStated'),
            },
            {label: t('billing.slip.bank'), value: slip.bankCode},
          ]}
        />
      )}
    </>
  );
};

export default SlipFields;
