import { RootStack } from '../RootStack';

export const catalogScreens = <RootStack.Group>{null}</RootStack.Group>;
