import {useMembership} from '../../state/session';

/** The key of the texts that differ between patients and staff. */
export const useAudience = (): 'patient' | 'staff' =>
  useMembership().role === 'patient' ? 'patient' : 'staff';
