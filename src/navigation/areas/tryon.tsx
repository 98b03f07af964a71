import { RootStack } from '../RootStack';

export const tryOnScreens = <RootStack.Group>{null}</RootStack.Group>;
