export type TrustParamList = {
  BlockedAccounts: undefined;
  DataExport: undefined;
  DeleteAccount: undefined;
  PrivacyNotice: undefined;
};
