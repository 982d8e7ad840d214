export type AuthRoutes = {
  SignIn: undefined;
  RequiredPassword: undefined;
  Startup: undefined;
  Unlock: undefined;
};
