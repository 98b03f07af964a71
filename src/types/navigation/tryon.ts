export type TryOnParamList = {
  Avatars: undefined;
  AddAvatar: undefined;
  TryOnResult: { jobId: string };
};
