import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {PlanRead} from '../../api/generated/api.schemas';
import WriteButton from '../../components/WriteButton';
import {useDisclosure} from '../../hooks/useDisclosure';
import InstallmentsSheet from './InstallmentsSheet';

const BillButton: FC<{plan: PlanRead}> = ({plan}) => {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <WriteButton label={t('plans.installments.open')} onPress={sheet.open} />
      {sheet.isOpen && <InstallmentsSheet plan={plan} onClose={sheet.close} />}
    </>
  );
};

export default BillButton;
