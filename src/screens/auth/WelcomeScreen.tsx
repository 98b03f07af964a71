import { Button, Screen } from '@/components/common';
import type { RootScreenProps } from '@/types/navigation';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  return (
    <Screen isFullBleed footer={<Button label="Continue with email" onPress={() => navigation.navigate('SignIn')} />} />
  );
}
