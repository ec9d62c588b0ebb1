import type {ReactNode} from 'react';
import type {PatientReference} from '../../types/patients';

export const SECTIONS = [
  'timeline',
  'anamnesis',
  'evaluations',
  'documents',
  'appointments',
  'plans',
  'finances',
  'photos',
] as const;

export type Section = (typeof SECTIONS)[number];

export interface SectionProps {
  patient: PatientReference;
  /** Scrolls with the section's list. */
  header: ReactNode;
}
