import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { Avatar } from '@/api/generated/api.schemas';
import { Button, FormTextField } from '@/components/common';
import { avatarNameSchema, MAX_AVATAR_NAME_LENGTH, useRenameAvatar } from '@/hooks/tryon/useAvatars';
import { setFormErrors } from '@/utils/formErrors';

const formSchema = z.object({ name: avatarNameSchema });

type Props = { avatar: Avatar; onRenamed: () => void };

export function RenameAvatarForm({ avatar, onRenamed }: Props) {
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { name: avatar.name } });
  const renaming = useRenameAvatar(avatar.id);
  const submitForm = form.handleSubmit(({ name }) =>
    renaming.mutate(name, { onSuccess: onRenamed, onError: (error) => setFormErrors(form, error, 'name') }),
  );
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        autoCapitalize="words"
        maxLength={MAX_AVATAR_NAME_LENGTH}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <Button label="Save" disabled={!form.formState.isDirty} isLoading={renaming.isPending} onPress={submitForm} />
    </>
  );
}
