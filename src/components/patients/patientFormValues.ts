import type {PatientInput, PatientRead} from '../../api/generated/api.schemas';
import {formatPhone} from '../../utils/phones';
import {formatBirthDate, parseBirthDate} from './birthDates';

export type PatientFormValues = Record<keyof PatientInput, string>;

export const formatCpf = (cpf: string): string =>
  cpf.replace(/^(\d{3})(\d{3})(\d{3})(\d{2})$/, '$1.$2.$3-$4');

/** Starts from a search that found nobody. A number could be a phone or a CPF, so it is dropped. */
export const buildInitialValues = (searchText = ''): PatientFormValues => ({
  name: /\d/.test(searchText) ? '' : searchText.trim(),
  phone: '',
  birthDate: '',
  taxId: '',
  email: '',
});

export const convertToFormValues = (
  patient: PatientRead,
): PatientFormValues => ({
  name: patient.name,
  phone: formatPhone(patient.phone ?? ''),
  birthDate: formatBirthDate(patient.birthDate ?? ''),
  taxId: formatCpf(patient.taxId ?? ''),
  email: patient.email ?? '',
});

export const convertToPatientInput = (
  values: PatientFormValues,
): PatientInput => ({
  name: values.name,
  phone: values.phone.trim() || null,
  birthDate: parseBirthDate(values.birthDate),
  taxId: values.taxId.trim() || null,
  email: values.email.trim() || null,
});
