export type AuthParamList = {
  Welcome: undefined;
  SignIn: undefined;
  VerifyCode: { email: string };
};
