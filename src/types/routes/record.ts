export type RecordRoutes = {
  PatientRecord: {patientId: string};
};
