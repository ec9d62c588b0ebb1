/** Enough of a patient to name them in a form without another request. */
export interface PatientReference {
  id: string;
  name: string;
}
