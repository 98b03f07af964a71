import { RootStack } from '../RootStack';

export const ordersScreens = <RootStack.Group>{null}</RootStack.Group>;
