import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';

import type { RootStackParamList, TabParamList } from '@/types/navigation';

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RootStackParamList>>();
}

/** Returns a function that closes every detail screen and selects a tab. */
export function useOpenTab() {
  const navigation = useAppNavigation();
  return useCallback(
    (tab: keyof TabParamList) => navigation.navigate('Tabs', { screen: tab }, { pop: true }),
    [navigation],
  );
}
