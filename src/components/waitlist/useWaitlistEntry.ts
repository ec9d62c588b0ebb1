import type {WaitlistEntryRead} from '../../api/generated/api.schemas';
import {useListWaitlistEntries} from '../../api/generated/waitlist';
import type {RouteParams} from '../../types/navigation';

export type WaitlistRequest = RouteParams['JoinWaitlist'];

/** Returns the patient's open entry for `request`, if they have one. */
export const useWaitlistEntry = ({
  professionalId,
  serviceId,
  appointmentId,
}: WaitlistRequest): WaitlistEntryRead | undefined =>
  useListWaitlistEntries().data?.items.find(
    entry =>
      entry.professionalId === professionalId &&
      entry.serviceId === serviceId &&
      entry.appointmentId === (appointmentId ?? null),
  );
