import { AlertsInboxScreen } from '@/screens/catalog/AlertsInboxScreen';
import { DropsScreen } from '@/screens/catalog/DropsScreen';
import { ProductListScreen } from '@/screens/catalog/ProductListScreen';
import { ProductScreen } from '@/screens/catalog/ProductScreen';

import { RootStack } from '../RootStack';

export const catalogScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Product" component={ProductScreen} />
    <RootStack.Screen name="ProductList" component={ProductListScreen} />
    <RootStack.Screen name="Drops" component={DropsScreen} />
    <RootStack.Screen name="AlertsInbox" component={AlertsInboxScreen} />
  </RootStack.Group>
);
