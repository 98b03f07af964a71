import type { Tag } from '@/api/generated/api.schemas';
import { useStartTryOn } from '@/hooks/tryon/useStartTryOn';
import { toSelectionItem } from '@/utils/products';

/** Returns a function that opens the Try-On Studio with the products of a look's tags. */
export function useTryOnTags(lookId: string) {
  const startTryOn = useStartTryOn();
  return (tags: Tag[]) =>
    startTryOn(
      tags.map((tag) => toSelectionItem(tag.product)),
      lookId,
    );
}
