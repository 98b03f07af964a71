import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AuthParamList } from './auth';
import type { CatalogParamList } from './catalog';
import type { LooksParamList } from './looks';
import type { OrdersParamList } from './orders';
import type { SocialParamList } from './social';
import type { TrustParamList } from './trust';
import type { TryOnParamList } from './tryon';
import type { WardrobeParamList } from './wardrobe';

export type TabParamList = {
  Feed: undefined;
  Shop: undefined;
  TryOn: undefined;
  Wardrobe: undefined;
  Profile: undefined;
};

export type RootStackParamList = { Tabs: NavigatorScreenParams<TabParamList> | undefined } & AuthParamList &
  CatalogParamList &
  LooksParamList &
  OrdersParamList &
  SocialParamList &
  TrustParamList &
  TryOnParamList &
  WardrobeParamList;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;
