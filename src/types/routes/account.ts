export type AccountRoutes = {
  ForgotPassword: {login: string};
  ResetPassword: {login: string};
  RecoveryEmail: undefined;
  AddClinic: undefined;
};
