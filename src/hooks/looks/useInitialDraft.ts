import { useQuery } from '@tanstack/react-query';

import { getLook } from '@/api/generated/looks';
import { getTryOnJob } from '@/api/generated/tryon';
import { createDraftFromLook, createDraftFromTryOn, createEmptyDraft } from '@/utils/lookDraft';

type DraftOrigin = { lookId?: string; tryOnJobId?: string; hashtag?: string };

async function loadDraft({ lookId, tryOnJobId, hashtag }: DraftOrigin) {
  if (lookId) return createDraftFromLook(await getLook(lookId));
  if (tryOnJobId) return createDraftFromTryOn(await getTryOnJob(tryOnJobId));
  return createEmptyDraft(hashtag);
}

/** The draft with which the composer opens: a look to edit, a try-on result, or an empty one. */
export function useInitialDraft(origin: DraftOrigin) {
  return useQuery({
    queryKey: ['lookDraft', origin],
    queryFn: () => loadDraft(origin),
    initialData: origin.lookId || origin.tryOnJobId ? undefined : createEmptyDraft(origin.hashtag),
    staleTime: Infinity,
    gcTime: 0,
  });
}
