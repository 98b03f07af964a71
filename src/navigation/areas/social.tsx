import { RootStack } from '../RootStack';

export const socialScreens = <RootStack.Group>{null}</RootStack.Group>;
