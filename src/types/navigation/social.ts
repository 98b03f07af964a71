export type SocialParamList = {
  Search: undefined;
  UserProfile: { handle: string };
  FollowRequests: undefined;
  Settings: undefined;
  Folders: undefined;
  FolderDetail: { folderId: string };
};
