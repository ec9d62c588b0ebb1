import {type QueryClient, useQueryClient} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';
import {
  applyAppointmentChange,
  pollAppointments,
  reloadAppointments,
} from '../api/appointmentCache';
import type {MembershipRead} from '../api/generated/api.schemas';
import {
  type ConnectionMode,
  createLiveConnection,
  type LiveConnection,
} from '../api/liveConnection';
import {useMembership} from '../state/session';

// Each membership has its own QueryClient.
const connections = new WeakMap<QueryClient, LiveConnection>();

const getConnection = (
  queryClient: QueryClient,
  {id, clinicId, clinic}: MembershipRead,
): LiveConnection => {
  const connection =
    connections.get(queryClient) ??
    createLiveConnection(
      {clinicId, membershipId: id},
      {
        onReady: () => reloadAppointments(queryClient),
        onPoll: () => pollAppointments(queryClient),
        onChange: appointment =>
          applyAppointmentChange(queryClient, appointment, clinic.timezone),
      },
    );
  connections.set(queryClient, connection);
  return connection;
};

/** For staff: keeps every cached appointment query current. All callers share one socket. */
export const useLiveAppointments = (): ConnectionMode => {
  const {subscribe, getMode} = getConnection(useQueryClient(), useMembership());
  return useSyncExternalStore(subscribe, getMode);
};
