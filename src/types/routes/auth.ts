export type AuthRoutes = {
  Login: undefined;
  ChangePassword: undefined;
  ClinicPicker: undefined;
  Settings: undefined;
};
