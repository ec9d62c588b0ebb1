export type PatientsRoutes = {
  Patients: undefined;
};
