export type WaitlistRoutes = {
  /** With `appointmentId`, asks for a time earlier than that appointment. */
  JoinWaitlist: {
    professionalId: string;
    serviceId: string;
    appointmentId?: string;
  };
  SlotOffer: {offerId: string};
  Recalls: undefined;
};
