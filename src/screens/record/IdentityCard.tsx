import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {PatientRead} from '../../api/generated/api.schemas';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import IconButton from '../../components/IconButton';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import ClinicalAlerts from '../../components/patients/ClinicalAlerts';
import {formatCpf} from '../../components/patients/patientFormValues';
import {usePatientSummary} from '../../components/patients/usePatientSummary';
import {useFormatter} from '../../hooks/useFormatter';
import {useOpenUrl} from '../../hooks/useOpenUrl';
import {buildPhoneUrl} from '../../utils/phones';

const buildEmailUrl = (email: string): string =>
  `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;

const IdentityCard: FC<{patient: PatientRead}> = ({patient}) => {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const openUrl = useOpenUrl();
  const summary = usePatientSummary(patient);
  const {name, birthDate, taxId, phone, email} = patient;
  const details = [
    birthDate && t('record.born', {date: formatDate(birthDate, 'shortDate')}),
    taxId && t('record.cpf', {cpf: formatCpf(taxId)}),
    email,
  ]
    .filter(Boolean)
    .join('\n');

  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} size={56} />
        <Column fills>
          <AppText role="heading" variant="title">
            {name}
          </AppText>
          {summary ? <AppText color="secondaryText">{summary}</AppText> : null}
        </Column>
        {phone ? (
          <IconButton
            icon="phone-outline"
            tone="primary"
            label={t('record.call', {name})}
            onPress={() => openUrl(buildPhoneUrl(phone))}
          />
        ) : null}
      </Row>
      {details ? (
        <Row gap="md">
          <Column fills>
            <AppText variant="caption" color="secondaryText" selectable>
              {details}
            </AppText>
          </Column>
          {email ? (
            <IconButton
              icon="email-outline"
              tone="primary"
              label={t('record.email', {name})}
              onPress={() => openUrl(buildEmailUrl(email))}
            />
          ) : null}
        </Row>
      ) : null}
      <ClinicalAlerts alerts={patient.alerts} />
    </Card>
  );
};

export default IdentityCard;
