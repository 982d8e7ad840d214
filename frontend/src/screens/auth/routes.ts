export type AuthRoutes = {
  SignIn: undefined;
  AcceptInvitation: undefined;
  CodeSignIn: undefined;
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
  RequiredPassword: undefined;
  Startup: undefined;
  Unlock: undefined;
};
