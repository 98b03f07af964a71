import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { Folder } from '@/api/generated/api.schemas';
import { createFolder, renameFolder } from '@/api/generated/folders';
import { Button, FormTextField } from '@/components/common';
import { useFolderMutation } from '@/hooks/folders/useFolders';
import { setFormErrors } from '@/utils/formErrors';

const MAX_NAME_LENGTH = 60;
const formSchema = z.object({ name: z.string().trim().min(1, 'Give the folder a name.') });

type Props = {
  /** The folder to rename. Without it, the form creates one. */
  folder?: Folder;
  submitLabel: string;
  onSaved: (folder: Folder) => void;
};

export function FolderNameForm({ folder, submitLabel, onSaved }: Props) {
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { name: folder?.name ?? '' } });
  const { mutate, isPending } = useFolderMutation((name: string) =>
    folder ? renameFolder(folder.id, { name }) : createFolder({ name }),
  );
  const submitForm = form.handleSubmit(({ name }) => {
    if (!isPending) mutate(name, { onSuccess: onSaved, onError: (error) => setFormErrors(form, error, 'name') });
  });
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Folder name"
        placeholder="Summer wedding"
        autoFocus
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={submitLabel} isLoading={isPending} onPress={submitForm} />
    </>
  );
}
