import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import type { Outfit } from '@/api/generated/api.schemas';
import { Button, FormScreen, IconButton, OptionSheet, Screen } from '@/components/common';
import { InputRow } from '@/components/wardrobe/InputRow';
import { useAndroidBackButton } from '@/hooks/common/useAndroidBackButton';
import { useSheet } from '@/hooks/common/useSheet';
import { useOutfits } from '@/hooks/wardrobe/queries';
import { type OutfitPrefill, useOutfitEditor } from '@/hooks/wardrobe/useOutfitEditor';
import { getServices } from '@/services/registry';
import { showErrorToast } from '@/stores/toastStore';
import { formatDay } from '@/utils/wardrobe/calendar';
import { getOutfitTitle, MAX_OUTFIT_NAME_LENGTH } from '@/utils/wardrobe/outfits';

import { CanvasWorkspace } from './CanvasWorkspace';
import { OutfitDates } from './OutfitDates';
import { OutfitGrid } from './OutfitGrid';
import { OutfitPlanRow } from './OutfitPlanRow';
import { PiecePicker } from './PiecePicker';

type Props = {
  outfit?: Outfit;
  prefill: OutfitPrefill;
  /** Called when the user gives the prefilled date or plan to a saved outfit instead of a new one. */
  onChooseSaved?: (outfit: Outfit) => void;
  /** Starts a second outfit for the same day. Its button replaces Save until the draft changes. */
  onAddAnother?: () => void;
};

export function OutfitForm({ outfit, prefill, onChooseSaved, onAddAnother }: Props) {
  const editor = useOutfitEditor(outfit, prefill);
  const { draft, pieces, editDraft } = editor;
  const savedOutfits = useOutfits().data ?? [];
  const [picker, setPicker] = useState<'pieces' | 'outfits' | null>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const canvasRef = useRef<View>(null);
  const optionSheet = useSheet();
  const closePicker = () => setPicker(null);
  useAndroidBackButton(useIsFocused() && picker !== null, closePicker);

  function openOptions() {
    // A shared picture must not show the selection outline.
    setSelectedId(null);
    optionSheet.open();
  }

  const sharePicture = () => getServices().sharing.shareView(canvasRef).catch(showErrorToast);

  if (picker === 'pieces')
    return <PiecePicker initialItems={pieces} onConfirm={editor.selectItems} onClose={closePicker} />;
  if (picker === 'outfits' && onChooseSaved) {
    return (
      <Screen title="Choose an outfit" onBack={closePicker}>
        <OutfitGrid outfits={savedOutfits} onPress={onChooseSaved} />
      </Screen>
    );
  }

  function renderFooter() {
    if (onChooseSaved && pieces.length === 0 && savedOutfits.length > 0) {
      return (
        <Button label="Use a saved outfit" icon="hanger" variant="secondary" onPress={() => setPicker('outfits')} />
      );
    }
    if (onAddAnother && !editor.isDirty) {
      return <Button label="Add another outfit" icon="plus" variant="secondary" onPress={onAddAnother} />;
    }
    return (
      <Button label="Save outfit" disabled={!editor.canSave} isLoading={editor.isSaving} onPress={editor.saveDraft} />
    );
  }

  const newOutfitTitle = prefill.date ? formatDay(prefill.date) : 'New outfit';
  return (
    <FormScreen
      title={outfit ? getOutfitTitle(outfit) : newOutfitTitle}
      actions={
        outfit && <IconButton icon="dots-horizontal" accessibilityLabel="Outfit options" onPress={openOptions} />
      }
      footer={renderFooter()}
    >
      <View>
        <CanvasWorkspace
          editor={editor}
          selectedId={selectedId}
          onSelect={setSelectedId}
          onAdd={() => setPicker('pieces')}
          canvasRef={canvasRef}
        />
        <InputRow
          label="Name"
          placeholder="Optional"
          maxLength={MAX_OUTFIT_NAME_LENGTH}
          value={draft.name}
          onChangeText={(name) => editDraft({ name })}
        />
        <OutfitPlanRow planId={draft.planId} onChange={(planId) => editDraft({ planId })} />
        <OutfitDates outfit={draft} onChange={editDraft} />
      </View>
      <OptionSheet
        {...optionSheet.props}
        title={getOutfitTitle(draft)}
        options={[
          {
            icon: 'content-copy',
            title: 'Duplicate',
            description: 'Start a new outfit from these pieces',
            onPress: editor.duplicateOutfit,
          },
          { icon: 'export-variant', title: 'Share', description: 'Send it as a picture', onPress: sharePicture },
          {
            icon: 'trash-can-outline',
            title: 'Delete outfit',
            description: 'Your pieces stay in your wardrobe',
            isDestructive: true,
            onPress: editor.deleteOutfit,
          },
        ]}
      />
    </FormScreen>
  );
}
