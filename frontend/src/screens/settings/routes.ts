export type SettingsRoutes = {
  Settings: undefined;
  Credits: undefined;
  ChangePassword: undefined;
};
