import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { uploadFile } from '@/api/mediaFiles';
import { FormTextField, TextField } from '@/components/common';
import type { LocalMedia } from '@/services/types';
import { showErrorToast } from '@/stores/toastStore';
import { HANDLE_PATTERN, MAX_HANDLE_LENGTH, suggestHandle } from '@/utils/handles';

import { ProfilePhotoField } from './ProfilePhotoField';
import { SectionForm, type SectionProps } from './SectionForm';

const MAX_NAME_LENGTH = 60;
const MAX_BIO_LENGTH = 160;
const HANDLE_RULE = `Use 3 to ${MAX_HANDLE_LENGTH} letters, numbers, full stops or underscores.`;

const formSchema = z.object({
  displayName: z.string().trim().min(1, 'Enter your name.'),
  handle: z.string().trim().toLowerCase().regex(HANDLE_PATTERN, HANDLE_RULE),
  bio: z.string().trim(),
  avatarMediaId: z.string().nullish(),
});

export function ProfileForm({ me, ...sectionProps }: SectionProps) {
  // A new account has no name, and a generated handle that is not worth editing.
  const isNewAccount = me.displayName === '';
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: me.displayName, handle: isNewAccount ? '' : me.handle, bio: me.bio },
  });
  const { field: nameField, fieldState: nameState } = useController({ control: form.control, name: 'displayName' });
  const [photoUrl, setPhotoUrl] = useState(me.avatarMediaUrl);
  const upload = useMutation({
    mutationFn: (photo: LocalMedia) => uploadFile(photo),
    onSuccess: (media, photo) => setPhoto(media.id, photo.uri),
    onError: showErrorToast,
  });

  function setPhoto(mediaId: string | null, url: string | null) {
    form.setValue('avatarMediaId', mediaId, { shouldDirty: true });
    setPhotoUrl(url);
  }

  function setName(name: string) {
    const hasSuggestedHandle = isNewAccount && form.getValues('handle') === suggestHandle(nameField.value);
    if (hasSuggestedHandle)
      form.setValue('handle', suggestHandle(name), { shouldValidate: form.formState.isSubmitted });
    nameField.onChange(name);
  }

  return (
    <SectionForm {...sectionProps} form={form} disabledLabel={upload.isPending ? 'Uploading photo' : undefined}>
      <ProfilePhotoField
        url={upload.isPending ? upload.variables.uri : photoUrl}
        isUploading={upload.isPending}
        onPick={upload.mutate}
        onRemove={() => setPhoto(null, null)}
      />
      <TextField
        label="Name"
        placeholder="Your name"
        value={nameField.value}
        error={nameState.error?.message}
        onChangeText={setName}
        autoCapitalize="words"
        autoComplete="name"
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('handle')}
      />
      <FormTextField
        control={form.control}
        name="handle"
        label="Username"
        icon="at"
        hint="This is how people find you on Twirl."
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_HANDLE_LENGTH}
      />
      {!sectionProps.nextStep && (
        <FormTextField
          control={form.control}
          name="bio"
          label="Bio"
          placeholder="A line about your style"
          multiline
          maxLength={MAX_BIO_LENGTH}
        />
      )}
    </SectionForm>
  );
}
