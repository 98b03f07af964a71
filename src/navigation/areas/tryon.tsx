import { AddAvatarScreen } from '@/screens/tryon/AddAvatarScreen';
import { AvatarsScreen } from '@/screens/tryon/AvatarsScreen';
import { GarmentPickerScreen } from '@/screens/tryon/GarmentPickerScreen';
import { TryOnHistoryScreen } from '@/screens/tryon/TryOnHistoryScreen';
import { TryOnResultScreen } from '@/screens/tryon/TryOnResultScreen';

import { RootStack } from '../RootStack';

export const tryOnScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Avatars" component={AvatarsScreen} />
    <RootStack.Screen name="AddAvatar" component={AddAvatarScreen} />
    <RootStack.Screen name="GarmentPicker" component={GarmentPickerScreen} />
    <RootStack.Screen name="TryOnResult" component={TryOnResultScreen} />
    <RootStack.Screen name="TryOnHistory" component={TryOnHistoryScreen} />
  </RootStack.Group>
);
