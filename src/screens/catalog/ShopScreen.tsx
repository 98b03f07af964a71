import { Screen } from '@/components/common';

export function ShopScreen() {
  return <Screen title="Shop" />;
}
