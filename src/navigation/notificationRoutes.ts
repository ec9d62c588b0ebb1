import type {Role} from '../api/generated/api.schemas';
import type {NotificationTarget} from '../state/notificationTarget';
import type {RouteName, RouteParams} from '../types/navigation';

type Route = {
  [Name in RouteName]: {name: Name; params: RouteParams[Name]};
}[RouteName];

export const getNotificationRoute = (
  {kind, entityId}: NotificationTarget,
  role: Role,
): Route | null => {
  switch (kind) {
    case 'appointment_booked':
    case 'appointment_rescheduled':
    case 'appointment_cancelled':
    case 'appointment_reminder':
    case 'patient_arrived':
      return {
        name: role === 'patient' ? 'MyAppointment' : 'AppointmentDetail',
        params: {appointmentId: entityId},
      };
    case 'signature_requested':
      return {name: 'Document', params: {documentId: entityId}};
    case 'anamnesis_requested':
      return {name: 'Anamnesis', params: {responseId: entityId}};
    case 'quote_proposed':
      return {name: 'Plan', params: {planId: entityId}};
    case 'title_due':
      return {name: 'Title', params: {titleId: entityId}};
    case 'slot_offered':
    case 'slot_offer_closed':
      return {name: 'SlotOffer', params: {offerId: entityId}};
    default:
      // Only a newer server sends another kind. A known kind without a case fails to compile.
      kind satisfies never;
      return null;
  }
};
