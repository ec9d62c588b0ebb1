import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentRead} from '../../../api/generated/api.schemas';
import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import Icon from '../../../components/Icon';
import Card from '../../../components/layout/Card';
import Column from '../../../components/layout/Column';
import Row from '../../../components/layout/Row';
import ClinicalAlerts from '../../../components/patients/ClinicalAlerts';
import Pill from '../../../components/Pill';

const PatientCard: FC<{appointment: AppointmentRead}> = ({appointment}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {patientId, patientName, alerts, hasPendingAnamnesis} = appointment;

  return (
    <Card onPress={() => navigation.navigate('PatientRecord', {patientId})}>
      <Row gap="md">
        <Avatar name={patientName} size={50} />
        <Column fills>
          <AppText variant="title">{patientName}</AppText>
          <AppText color="secondaryText">
            {t('agenda.detail.openRecord')}
          </AppText>
        </Column>
        <Icon name="chevron-right" color="secondaryText" />
      </Row>
      <ClinicalAlerts alerts={alerts} />
      {hasPendingAnamnesis && (
        <Row>
          <Pill
            tone="info"
            icon="clipboard-text-outline"
            label={t('agenda.detail.pendingAnamnesis')}
          />
        </Row>
      )}
    </Card>
  );
};

export default PatientCard;
