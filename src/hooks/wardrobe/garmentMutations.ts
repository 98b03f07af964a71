import { ignoreNotFound } from '@/api/errors';
import type { Garment, ProductSummary } from '@/api/generated/api.schemas';
import { createGarment, deleteGarment, updateGarment } from '@/api/generated/wardrobe';
import { defineQueuedMutation } from '@/hooks/offline/mutationQueue';
import { removeById, updateById, upsertById } from '@/utils/collections';
import type { GarmentFields } from '@/utils/wardrobe/garmentForm';
import { buildGarmentTitle } from '@/utils/wardrobe/garments';
import { containsItem } from '@/utils/wardrobe/outfits';

import { deleteQueuedPhoto, getPreviewUrl, type QueuedPhoto, uploadQueuedPhoto } from './garmentPhotos';
import { garmentsQuery, outfitsQuery } from './queries';

type CreatePayload = {
  id: string;
  createdAt: string;
  fields: GarmentFields;
  /** False when the user saved before detection had finished: it then fills the fields that are empty. */
  isReviewed: boolean;
  photo?: QueuedPhoto;
  product?: Pick<ProductSummary, 'id' | 'thumbnailUrl'>;
};

type GarmentReference = Pick<Garment, 'id' | 'title'>;
type UpdatePayload = GarmentReference & { changes: Partial<GarmentFields>; photo?: QueuedPhoto };

const upsertGarment = (garment: Garment) => garmentsQuery.createUpdate((garments) => upsertById(garments, garment));

function buildPendingGarment({ id, createdAt, fields, photo, product }: CreatePayload): Garment {
  const imageUrl = photo ? getPreviewUrl(photo) : (product?.thumbnailUrl ?? '');
  return {
    ...fields,
    id,
    createdAt,
    title: buildGarmentTitle(fields),
    productId: product?.id ?? null,
    source: product ? 'barcode' : 'photo',
    photoUrl: imageUrl,
    thumbnailUrl: imageUrl,
    wearCount: 0,
    lastWornAt: null,
    isDetecting: false,
  };
}

function applyChanges(garment: Garment, { changes, photo }: UpdatePayload): Partial<Garment> {
  const images = photo && { photoUrl: getPreviewUrl(photo), thumbnailUrl: getPreviewUrl(photo) };
  return { ...changes, ...images, title: buildGarmentTitle({ ...garment, ...changes }) };
}

/** The server gives an omitted field its detected value. */
function omitEmptyFields({ brand, colour, season, ...fields }: GarmentFields) {
  return { ...fields, brand: brand || undefined, colour: colour ?? undefined, season: season ?? undefined };
}

export const enqueueGarmentCreation = defineQueuedMutation<CreatePayload, Garment>({
  type: 'garment.create',
  describe: ({ fields }) => `Add ${buildGarmentTitle(fields)}`,
  async send({ id, fields, isReviewed, photo, product }, options) {
    await uploadQueuedPhoto(photo, options);
    const sentFields = isReviewed ? fields : omitEmptyFields(fields);
    return createGarment({ id, photoId: photo?.id, productId: product?.id, ...sentFields }, options);
  },
  getPendingUpdates: (payload) => [upsertGarment(buildPendingGarment(payload))],
  getConfirmedUpdates: (garment) => [upsertGarment(garment)],
  cleanUp: ({ photo }) => deleteQueuedPhoto(photo),
});

export const enqueueGarmentUpdate = defineQueuedMutation<UpdatePayload, Garment>({
  type: 'garment.update',
  describe: ({ title }) => `Edit ${title}`,
  async send({ id, changes, photo }, options) {
    await uploadQueuedPhoto(photo, options);
    return updateGarment(id, { ...changes, photoId: photo?.id }, options);
  },
  getPendingUpdates: (payload) => [
    garmentsQuery.createUpdate((garments) =>
      updateById(garments, payload.id, (garment) => applyChanges(garment, payload)),
    ),
  ],
  getConfirmedUpdates: (garment) => [upsertGarment(garment)],
  cleanUp: ({ photo }) => deleteQueuedPhoto(photo),
});

export const enqueueGarmentDeletion = defineQueuedMutation<GarmentReference, unknown>({
  type: 'garment.delete',
  describe: ({ title }) => `Delete ${title}`,
  send: ({ id }, options) => deleteGarment(id, options).catch(ignoreNotFound),
  getPendingUpdates: ({ id }) => [
    garmentsQuery.createUpdate((garments) => removeById(garments, id)),
    outfitsQuery.createUpdate((outfits) =>
      outfits.map((outfit) =>
        containsItem(outfit, id) ? { ...outfit, itemRefs: removeById(outfit.itemRefs, id) } : outfit,
      ),
    ),
  ],
});
