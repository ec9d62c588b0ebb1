import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {CheckInRequest} from '../../api/generated/api.schemas';
import {useCheckInPatient} from '../../api/generated/checkin';
import {useWrite, type Write} from '../../hooks/useWrite';
import {useAccount, useMembership} from '../../state/session';

const REJECTION_CODES = [
  'already_checked_in',
  'appointment_choice_required',
  'appointment_not_today',
  'check_in_after_cancellation',
  'check_in_after_no_show',
  'invalid_check_in_code',
  'no_appointment_today',
  'qr_not_recognized',
  'qr_other_clinic',
  'qr_outdated',
] as const;

export interface CheckInRejection {
  code: (typeof REJECTION_CODES)[number];
  title: string;
  /** What the patient can do next. */
  hint: string;
  request: CheckInRequest;
}

/** Checks the patient in and closes the screen. */
export const useCheckIn = (
  onRejection: (rejection: CheckInRejection) => void,
): Write<{data: CheckInRequest}> => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id, clinicId, clinicName, patientName} = useMembership();
  const otherMemberships = useAccount().memberships.filter(
    membership => membership.clinicId === clinicId && membership.id !== id,
  );

  const addPatientName = (message: string): string =>
    otherMemberships.length > 0 ? `${patientName}: ${message}` : message;

  const getHint = (code: CheckInRejection['code']): string =>
    code === 'no_appointment_today' &&
    otherMemberships.some(({role}) => role === 'patient')
      ? t('checkin.familyHint')
      : t(`checkin.hints.${code}`, {clinic: clinicName});

  return useWrite(useCheckInPatient(), {
    successMessage: addPatientName(t('checkin.success')),
    onSuccess: () => navigation.goBack(),
    onRejection: Object.fromEntries(
      REJECTION_CODES.map(code => [
        code,
        (message: string, _response: unknown, {data}: {data: CheckInRequest}) =>
          onRejection({
            code,
            title: addPatientName(message),
            hint: getHint(code),
            request: data,
          }),
      ]),
    ),
  });
};
