export type BookingRoutes = {
  Home: undefined;
  MyAppointments: undefined;
  MyAppointment: {appointmentId: string};
  /** With `appointmentId`, moves that appointment instead of booking another. */
  BookAppointment: {
    professionalId?: string;
    serviceId?: string;
    appointmentId?: string;
    /** The selected slot. As a parameter, it outlives an expired AuthSession. */
    start?: string | null;
  };
  BookingConfirmation: {appointmentId: string; isRescheduled: boolean};
};
