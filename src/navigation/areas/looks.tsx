import { CommentsScreen } from '@/screens/looks/CommentsScreen';
import { HashtagFeedScreen } from '@/screens/looks/HashtagFeedScreen';
import { LookDetailScreen } from '@/screens/looks/LookDetailScreen';
import { PostComposerScreen } from '@/screens/looks/PostComposerScreen';

import { RootStack } from '../RootStack';

export const looksScreens = (
  <RootStack.Group>
    <RootStack.Screen name="LookDetail" component={LookDetailScreen} />
    <RootStack.Screen name="Comments" component={CommentsScreen} />
    <RootStack.Screen name="HashtagFeed" component={HashtagFeedScreen} />
    <RootStack.Screen name="PostComposer" component={PostComposerScreen} />
  </RootStack.Group>
);
