import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { Avatar } from '@/api/generated/api.schemas';
import { useMe } from '@/hooks/auth/useMe';
import type { LocalMedia } from '@/services/types';
import { selectAvatar } from '@/stores/tryOnStore';
import { setFormErrors } from '@/utils/formErrors';

import { avatarNameSchema, useAvatars, useCreateAvatar } from './useAvatars';

export const OWN_AVATAR_NAME = 'Me';

function buildFormSchema(needsProcessingConsent: boolean) {
  return z
    .object({
      photo: z.custom<LocalMedia>(Boolean, 'Add a full-body photo first.'),
      name: avatarNameSchema,
      isSelf: z.boolean(),
      consentGiven: z.boolean(),
      agreesToProcessing: z
        .boolean()
        .refine((agrees) => agrees || !needsProcessingConsent, 'Tick the box to let us use this photo.'),
    })
    .refine(({ isSelf, consentGiven }) => isSelf || consentGiven, {
      path: ['consentGiven'],
      message: 'Tick the box to confirm that they agree.',
    });
}

/** Uploads the photo, waits for its analysis, and calls `onCreated` once it is accepted. */
export function useAvatarForm(onCreated: (avatar: Avatar) => void) {
  const me = useMe();
  const needsProcessingConsent = !me.data?.photoConsentAt;
  const avatars = useAvatars().data ?? [];
  const hasOwnAvatar = avatars.some(({ isSelf, status }) => isSelf && status === 'ready');
  const { creation, uploadProgress } = useCreateAvatar();
  const createdAvatar = avatars.find(({ id }) => id === creation.data?.id);

  const form = useForm({
    resolver: zodResolver(buildFormSchema(needsProcessingConsent)),
    defaultValues: {
      name: hasOwnAvatar ? '' : OWN_AVATAR_NAME,
      isSelf: !hasOwnAvatar,
      consentGiven: false,
      agreesToProcessing: false,
    },
  });

  const handleAccepted = useEffectEvent((avatar: Avatar) => {
    selectAvatar(avatar.id);
    onCreated(avatar);
  });
  useEffect(() => {
    if (createdAvatar?.status === 'ready') handleAccepted(createdAvatar);
  }, [createdAvatar]);

  function setPhoto(photo: LocalMedia) {
    creation.reset();
    form.clearErrors();
    form.setValue('photo', photo);
  }

  function handleError(error: unknown) {
    setFormErrors(form, error);
    // The consent may have been withdrawn on another device.
    void me.refetch();
  }

  const submitForm = form.handleSubmit(({ photo, name, isSelf, consentGiven }) =>
    creation.mutate(
      { photo, name, isSelf, consentGiven, shouldRecordConsent: needsProcessingConsent },
      { onError: handleError },
    ),
  );

  const uploadCaption = creation.isPending ? `Uploading ${Math.round(uploadProgress * 100)}%` : undefined;
  return {
    form,
    setPhoto,
    submitForm,
    needsProcessingConsent,
    isSubmitted: creation.isSuccess,
    processingCaption: createdAvatar?.status === 'pending' ? 'Checking photo' : uploadCaption,
    rejectionMessage: createdAvatar?.rejectionMessage,
  };
}
