import { RootStack } from '../RootStack';

export const looksScreens = <RootStack.Group>{null}</RootStack.Group>;
