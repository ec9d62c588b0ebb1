export type PatientsRoutes = {
  Patients: undefined;
  /** `searchText` is the search that found nobody, and fills the name. */
  NewPatient: {searchText?: string};
  EditPatient: {patientId: string};
};
