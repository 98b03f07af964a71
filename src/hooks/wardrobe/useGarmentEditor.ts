import { useState } from 'react';

import type { Garment } from '@/api/generated/api.schemas';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useDiscardConfirmation } from '@/hooks/common/useDiscardConfirmation';
import type { LocalFile } from '@/services/types';
import { showErrorToast, showToast } from '@/stores/toastStore';
import { getChangedFields } from '@/utils/collections';
import {
  describeInvalidForm,
  type GarmentFormErrors,
  type GarmentFormValues,
  parseGarmentForm,
  toGarmentFormValues,
} from '@/utils/wardrobe/garmentForm';

import { confirmGarmentDeletion } from './deletions';
import { enqueueGarmentUpdate } from './garmentMutations';
import { createDraftPhoto, toQueuedPhoto } from './garmentPhotos';

/** Holds only the user's edits, so that a refetch or a late detection updates the other fields. */
export function useGarmentEditor(garment: Garment) {
  const { id, title } = garment;
  const navigation = useAppNavigation();
  const [edits, setEdits] = useState<Partial<GarmentFormValues>>({});
  const [errors, setErrors] = useState<GarmentFormErrors>({});
  const savedValues = toGarmentFormValues(garment);
  const values = { ...savedValues, ...edits };
  const isDirty = Object.keys(getChangedFields(savedValues, values)).length > 0;
  const markSaved = useDiscardConfirmation(isDirty);

  function editValues(changes: Partial<GarmentFormValues>) {
    setEdits((currentEdits) => ({ ...currentEdits, ...changes }));
    setErrors({});
  }

  async function saveEdits() {
    const { fields, errors } = parseGarmentForm(values);
    setErrors(errors);
    if (!fields) return showToast(describeInvalidForm(values), { kind: 'error' });
    if (!(await enqueueGarmentUpdate({ id, title, changes: getChangedFields(garment, fields) }))) return;
    setEdits({});
    showToast('Changes saved');
  }

  async function replacePhoto(file: LocalFile) {
    const photo = await toQueuedPhoto(createDraftPhoto(file)).catch(showErrorToast);
    if (photo) await enqueueGarmentUpdate({ id, title, changes: {}, photo });
  }

  function deleteGarment() {
    return confirmGarmentDeletion([garment], () => {
      markSaved();
      navigation.goBack();
    });
  }

  return { values, errors, isDirty, editValues, saveEdits, replacePhoto, deleteGarment };
}
