export type TrustParamList = {
  DeleteAccount: undefined;
};
