import { useMutation, useQueries, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { isOfflineError, isTransientError } from '@/api/errors';
import type { GarmentPhoto, ProductSummary } from '@/api/generated/api.schemas';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useDiscardConfirmation } from '@/hooks/common/useDiscardConfirmation';
import type { LocalFile } from '@/services/types';
import { showErrorToast, showToast } from '@/stores/toastStore';
import type { WardrobeParamList } from '@/types/navigation/wardrobe';
import { formatPlural } from '@/utils/format';
import { removeById, updateById } from '@/utils/collections';
import {
  describeInvalidForm,
  type GarmentFormValues,
  mergeDetection,
  parseGarmentForm,
  toGarmentFormValues,
} from '@/utils/wardrobe/garmentForm';

import { enqueueGarmentCreation } from './garmentMutations';
import { buildDetectionQuery, createDraftPhoto, type DraftPhoto, toQueuedPhoto } from './garmentPhotos';

type DraftSource = WardrobeParamList['AddGarment'];
type DraftEntry = { id: string; photo?: DraftPhoto; product?: ProductSummary; edits: Partial<GarmentFormValues> };

/** Only an `unusable` draft cannot be saved: the server has refused its file. */
type DraftStatus = 'scanned' | 'detecting' | 'detected' | 'undetected' | 'offline' | 'interrupted' | 'unusable';

export type GarmentDraft = ReturnType<typeof buildDraft>;

function createEntry(source: DraftSource): DraftEntry {
  const id = randomUUID();
  if ('file' in source) return { id, photo: createDraftPhoto(source.file), edits: {} };
  const { product } = source;
  return {
    id,
    product,
    edits: toGarmentFormValues({ ...product, name: product.title, colour: product.colour || null, tags: [] }),
  };
}

function getDraftStatus({ data, error, fetchStatus }: UseQueryResult<GarmentPhoto>): DraftStatus {
  if (data && data.status !== 'pending') return data.category ? 'detected' : 'undetected';
  if (fetchStatus === 'paused' || isOfflineError(error)) return 'offline';
  if (!error) return data?.isDetecting === false ? 'interrupted' : 'detecting';
  return isTransientError(error) ? 'interrupted' : 'unusable';
}

function buildDraft(
  { id, photo, product, edits }: DraftEntry,
  query: UseQueryResult<GarmentPhoto> | undefined,
  isValidated: boolean,
) {
  const values = mergeDetection(query?.data, edits);
  const { fields, errors } = parseGarmentForm(values);
  const status: DraftStatus = query ? getDraftStatus(query) : 'scanned';
  const sourceUrl = photo?.file.uri ?? product?.thumbnailUrl;
  return {
    id,
    photo,
    product,
    status,
    values,
    fields,
    errors: isValidated ? errors : {},
    canSave: fields !== undefined && status !== 'unusable',
    imageUrl: query?.data?.cutoutUrl ?? sourceUrl,
    thumbnailUrl: query?.data?.thumbnailUrl ?? sourceUrl,
    uploadError: query?.error,
    retryUpload: () => query?.refetch(),
  };
}

async function saveDraft({ id, photo, product, status, fields }: GarmentDraft) {
  if (!fields) return false;
  return enqueueGarmentCreation({
    id,
    createdAt: new Date().toISOString(),
    fields,
    isReviewed: ['scanned', 'detected', 'undetected'].includes(status),
    photo: photo && (await toQueuedPhoto(photo)),
    product: product && { id: product.id, thumbnailUrl: product.thumbnailUrl },
  });
}

/** The garments that a screen is about to add: their detection, the user's edits, and saving, which closes the screen. */
export function useGarmentDrafts(sources: DraftSource[]) {
  const navigation = useAppNavigation();
  const [entries, setEntries] = useState(() => sources.map(createEntry));
  const [isValidated, setIsValidated] = useState(false);
  const markSaved = useDiscardConfirmation(entries.length > 0);
  const photos = entries.flatMap((entry) => entry.photo ?? []);
  const queries = useQueries({ queries: photos.map(buildDetectionQuery) });
  const drafts = entries.map((entry) =>
    buildDraft(entry, entry.photo && queries[photos.indexOf(entry.photo)], isValidated),
  );

  const saving = useMutation({
    async mutationFn() {
      for (const draft of drafts) {
        if (!(await saveDraft(draft))) return;
      }
      showToast(`Added ${formatPlural(drafts.length, 'piece')} to your wardrobe`);
      markSaved();
      navigation.goBack();
    },
    onError: showErrorToast,
  });

  /** Returns the first draft that prevents saving, if there is one. */
  function saveDrafts() {
    const invalidDraft = drafts.find((draft) => !draft.canSave);
    setIsValidated(true);
    if (!invalidDraft) saving.mutate();
    else if (invalidDraft.fields) showErrorToast(invalidDraft.uploadError);
    else showToast(describeInvalidForm(invalidDraft.values), { kind: 'error' });
    return invalidDraft;
  }

  return {
    drafts,
    isSaving: saving.isPending,
    saveDrafts,
    editDraft: (id: string, changes: Partial<GarmentFormValues>) =>
      setEntries((current) => updateById(current, id, ({ edits }) => ({ edits: { ...edits, ...changes } }))),
    replacePhoto(id: string, file: LocalFile) {
      const photo = createDraftPhoto(file);
      setEntries((current) => updateById(current, id, () => ({ photo })));
    },
    removeDraft: (id: string) => setEntries((current) => removeById(current, id)),
  };
}
