import {getNotificationRoute} from './notificationRoutes';

it.each([
  ['appointment_booked', 'patient', 'MyAppointment', 'appointmentId'],
  ['appointment_reminder', 'patient', 'MyAppointment', 'appointmentId'],
  ['appointment_cancelled', 'manager', 'AppointmentDetail', 'appointmentId'],
  ['patient_arrived', 'staff', 'AppointmentDetail', 'appointmentId'],
  ['signature_requested', 'patient', 'Document', 'documentId'],
  ['anamnesis_requested', 'patient', 'Anamnesis', 'responseId'],
  ['quote_proposed', 'patient', 'Plan', 'planId'],
  ['title_due', 'patient', 'Title', 'titleId'],
  ['slot_offered', 'patient', 'SlotOffer', 'offerId'],
])('opens %s for a %s in %s', (kind, role, name, parameterName) => {
  expect(getNotificationRoute({kind, entityId: 'entity'}, role)).toEqual({
    name,
    params: {[parameterName]: 'entity'},
  });
});

it('opens nothing for a kind from a newer server', () => {
  expect(getNotificationRoute({kind: 'new_kind'}, 'patient')).toBeNull();
});
