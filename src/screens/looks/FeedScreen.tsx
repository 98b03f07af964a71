import { Screen } from '@/components/common';

export function FeedScreen() {
  return <Screen title="Twirl" />;
}
