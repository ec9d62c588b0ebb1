export type AccountRoutes = {
  ForgotPassword: undefined;
  RecoveryEmail: undefined;
  AddClinic: undefined;
};
