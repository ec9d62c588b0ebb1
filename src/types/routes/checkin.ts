export type CheckinRoutes = {
  CheckIn: {appointmentId?: string};
  ReceptionQr: undefined;
};
