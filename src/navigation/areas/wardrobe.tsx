import { RootStack } from '../RootStack';

export const wardrobeScreens = <RootStack.Group>{null}</RootStack.Group>;
