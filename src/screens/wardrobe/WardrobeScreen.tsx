import { Screen } from '@/components/common';

export function WardrobeScreen() {
  return <Screen title="Wardrobe" />;
}
