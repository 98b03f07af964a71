import type { ListSearchResultsType as SearchType } from '@/api/generated/api.schemas';

export type FollowRelation = 'followers' | 'following';

export type SocialParamList = {
  Onboarding: undefined;
  Search: { type: SearchType } | undefined;
  UserProfile: { handle: string };
  Follows: { handle: string; relation: FollowRelation };
  FollowRequests: undefined;
  Settings: undefined;
  EditProfile: { section: 'profile' | 'styles' | 'brands' | 'price' };
  Folders: undefined;
  FolderDetail: { folderId: string };
  FolderMembers: { folderId: string };
  FolderComments: { folderId: string; itemId: string };
  Invite: { inviteCode: string };
};
