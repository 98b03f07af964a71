import { RootStack } from '../RootStack';

export const trustScreens = <RootStack.Group>{null}</RootStack.Group>;
