import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {TitleRead} from '../../api/generated/api.schemas';
import Avatar from '../../components/Avatar';
import ClinicCard from '../../components/ClinicCard';
import RowGroup from '../../components/layout/RowGroup';
import SectionHeader from '../../components/layout/SectionHeader';
import ListRow from '../../components/ListRow';
import {useMembership} from '../../state/session';
import CancelTitleButton from './CancelTitleButton';
import PaymentRow from './PaymentRow';
import RegisterSlipButton from './RegisterSlipButton';
import TitleSummaryCard from './TitleSummaryCard';

const TitleDetails: FC<{title: TitleRead}> = ({title}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isPatient = useMembership().role === 'patient';

  return (
    <>
      <TitleSummaryCard title={title} />
      {!isPatient && (
        <RowGroup>
          <ListRow
            overline={t('billing.patient')}
            title={title.patientName}
            leading={<Avatar name={title.patientName} />}
            onPress={() =>
              navigation.navigate('PatientRecord', {patientId: title.patientId})
            }
          />
        </RowGroup>
      )}
      {title.canRegisterSlip && <RegisterSlipButton title={title} />}
      {title.payments.length > 0 && (
        <>
          <SectionHeader title={t('billing.payment.history')} />
          <RowGroup>
            {title.payments.map(payment => (
              <PaymentRow key={payment.id} payment={payment} />
            ))}
          </RowGroup>
        </>
      )}
      {title.canCancel && <CancelTitleButton title={title} />}
      {isPatient && (
        <>
          <SectionHeader title={t('billing.contactClinic')} />
          <ClinicCard />
        </>
      )}
    </>
  );
};

export default TitleDetails;
