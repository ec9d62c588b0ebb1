export const patients = {};

export const patientsErrors = {};
