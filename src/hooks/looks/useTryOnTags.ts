import type { Tag } from '@/api/generated/api.schemas';
import { useStartTryOn } from '@/hooks/tryon/useStartTryOn';
import type { TryOnSelectionItem } from '@/utils/tryOnSlots';

function toSelectionItem({ product: { id, category, title, thumbnailUrl } }: Tag): TryOnSelectionItem {
  return { source: 'product', id, category, title, imageUrl: thumbnailUrl };
}

/** Returns a function that opens the Try-On Studio with the products of a look's tags. */
export function useTryOnTags(lookId: string) {
  const startTryOn = useStartTryOn();
  return (tags: Tag[]) => startTryOn(tags.map(toSelectionItem), lookId);
}
