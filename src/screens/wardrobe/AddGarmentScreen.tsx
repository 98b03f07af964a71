import { Button, Column, FormScreen } from '@/components/common';
import { DraftNotice } from '@/components/wardrobe/DraftNotice';
import { GarmentForm } from '@/components/wardrobe/GarmentForm';
import { GarmentPhotoTips } from '@/components/wardrobe/GarmentPhotoTips';
import { GarmentPreview } from '@/components/wardrobe/GarmentPreview';
import { useGarmentDrafts } from '@/hooks/wardrobe/useGarmentDrafts';
import type { RootScreenProps } from '@/types/navigation';

export function AddGarmentScreen({ route }: RootScreenProps<'AddGarment'>) {
  const { drafts, isSaving, saveDrafts, editDraft, replacePhoto } = useGarmentDrafts([route.params]);
  const [draft] = drafts;
  if (!draft) return null;
  return (
    <FormScreen
      title="Add to wardrobe"
      footer={<Button label="Save" isLoading={isSaving} disabled={draft.status === 'unusable'} onPress={saveDrafts} />}
    >
      <GarmentPreview
        imageUrl={draft.imageUrl}
        isDetecting={draft.status === 'detecting'}
        onReplace={draft.photo && ((file) => replacePhoto(draft.id, file))}
      />
      <Column gap="xs">
        <DraftNotice draft={draft} />
        <GarmentForm values={draft.values} errors={draft.errors} onChange={(changes) => editDraft(draft.id, changes)} />
      </Column>
      {draft.photo && <GarmentPhotoTips />}
    </FormScreen>
  );
}
