import {useTranslation} from 'react-i18next';
import type {PatientRead} from '../../api/generated/api.schemas';
import {useToday} from '../../hooks/useNow';
import {formatPhone} from '../../utils/phones';
import {joinDetails} from '../../utils/text';
import {getAge} from './birthDates';

/** Returns the age and the phone, which tell patients with the same name apart. */
export const usePatientSummary = ({birthDate, phone}: PatientRead): string => {
  const {t} = useTranslation();
  const today = useToday();
  return joinDetails(
    birthDate && t('patients.age', {count: getAge(birthDate, today)}),
    // The area code stays on the number's line.
    phone && formatPhone(phone).replace(' ', '\u00a0'),
  );
};
