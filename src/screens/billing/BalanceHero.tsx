import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import FittedNumber from '../../components/FittedNumber';
import Hero from '../../components/layout/Hero';
import {useFormatter} from '../../hooks/useFormatter';

/** `amount` is undefined until it has loaded. */
const BalanceHero: FC<{amount: string | undefined}> = ({amount}) => {
  const {t} = useTranslation();
  const {formatMoney} = useFormatter();
  return (
    <Hero>
      <AppText color="onHeader">{t('billing.mine.balance')}</AppText>
      <FittedNumber
        variant="hero"
        color="onHeader"
        text={amount ? formatMoney(amount) : '—'}
      />
    </Hero>
  );
};

export default BalanceHero;
