import { FolderCommentsScreen } from '@/screens/folders/FolderCommentsScreen';
import { FolderDetailScreen } from '@/screens/folders/FolderDetailScreen';
import { FolderMembersScreen } from '@/screens/folders/FolderMembersScreen';
import { FoldersScreen } from '@/screens/folders/FoldersScreen';
import { InviteScreen } from '@/screens/folders/InviteScreen';
import { SearchScreen } from '@/screens/search/SearchScreen';
import { EditProfileScreen } from '@/screens/social/EditProfileScreen';
import { FollowRequestsScreen } from '@/screens/social/FollowRequestsScreen';
import { FollowsScreen } from '@/screens/social/FollowsScreen';
import { SettingsScreen } from '@/screens/social/SettingsScreen';
import { UserProfileScreen } from '@/screens/social/UserProfileScreen';

import { RootStack } from '../RootStack';

export const socialScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Search" component={SearchScreen} />
    <RootStack.Screen name="UserProfile" component={UserProfileScreen} />
    <RootStack.Screen name="Follows" component={FollowsScreen} />
    <RootStack.Screen name="FollowRequests" component={FollowRequestsScreen} />
    <RootStack.Screen name="Settings" component={SettingsScreen} />
    <RootStack.Screen name="EditProfile" component={EditProfileScreen} />
    <RootStack.Screen name="Folders" component={FoldersScreen} />
    <RootStack.Screen name="FolderDetail" component={FolderDetailScreen} />
    <RootStack.Screen name="FolderMembers" component={FolderMembersScreen} />
    <RootStack.Screen name="FolderComments" component={FolderCommentsScreen} />
    <RootStack.Screen name="Invite" component={InviteScreen} />
  </RootStack.Group>
);
