import {useMembership} from '../state/session';
import type {IconName} from '../types/icons';

export const PLATFORM_ICONS = {
  dental: 'tooth-outline',
  medical: 'stethoscope',
} as const;

export const useServiceIcon = (): IconName =>
  PLATFORM_ICONS[useMembership().clinic.platform];
