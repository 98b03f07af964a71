import { Screen } from '@/components/common';

export function StudioScreen() {
  return <Screen title="Try-On" />;
}
