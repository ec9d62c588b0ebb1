export type AccountRoutes = {
  ForgotPassword: undefined;
  ResetPassword: {login: string};
  RecoveryEmail: undefined;
  AddClinic: undefined;
};
