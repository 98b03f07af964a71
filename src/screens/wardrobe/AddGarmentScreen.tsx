import { Button, Column, FormScreen, TipsCard } from '@/components/common';
import { DraftNotice } from '@/components/wardrobe/DraftNotice';
import { GarmentForm } from '@/components/wardrobe/GarmentForm';
import { GarmentPreview } from '@/components/wardrobe/GarmentPreview';
import { useGarmentDrafts } from '@/hooks/wardrobe/useGarmentDrafts';
import type { RootScreenProps } from '@/types/navigation';

const PHOTO_TIPS = [
  { icon: 'hanger', text: 'Lay it flat or hang it up, one piece at a time.' },
  { icon: 'white-balance-sunny', text: 'Use daylight and a background of another colour.' },
  { icon: 'tag-outline', text: "Show the label and we'll read the brand." },
] as const;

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
      {draft.photo && <TipsCard title="Tips for a clean cut-out" tips={PHOTO_TIPS} />}
    </FormScreen>
  );
}
