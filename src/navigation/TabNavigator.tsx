import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { ShopScreen } from '@/screens/catalog/ShopScreen';
import { FeedScreen } from '@/screens/looks/FeedScreen';
import { ProfileScreen } from '@/screens/social/ProfileScreen';
import { StudioScreen } from '@/screens/tryon/StudioScreen';
import { WardrobeScreen } from '@/screens/wardrobe/WardrobeScreen';
import type { TabParamList } from '@/types/navigation';

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Feed" component={FeedScreen} />
      <Tab.Screen name="Shop" component={ShopScreen} />
      <Tab.Screen name="TryOn" component={StudioScreen} />
      <Tab.Screen name="Wardrobe" component={WardrobeScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
