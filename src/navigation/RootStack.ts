import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootStackParamList } from '@/types/navigation';

export const RootStack = createNativeStackNavigator<RootStackParamList>();
