export type BookingRoutes = {
  Home: undefined;
  MyAppointments: undefined;
  MyAppointment: {appointmentId: string};
  /** With `appointmentId`, moves that appointment instead of booking another. */
  BookAppointment: {
    professionalId?: string;
    serviceId?: string;
    appointmentId?: string;
  };
  BookingConfirmation: {appointmentId: string; isRescheduled: boolean};
};
