import { useState } from 'react';
import { StyleSheet } from 'react-native';
import cameraIllustration from '@assets/illustrations/camera.webp';

import {
  Button,
  Column,
  EmptyState,
  GarmentTile,
  ProgressBar,
  Row,
  Screen,
  ScrollContent,
  Sheet,
  Text,
} from '@/components/common';
import { DraftNotice } from '@/components/wardrobe/DraftNotice';
import { DraftRow } from '@/components/wardrobe/DraftRow';
import { GarmentForm } from '@/components/wardrobe/GarmentForm';
import { useSheet } from '@/hooks/common/useSheet';
import { type GarmentDraft, useGarmentDrafts } from '@/hooks/wardrobe/useGarmentDrafts';
import { spacing } from '@/styles/tokens';
import type { RootScreenProps } from '@/types/navigation';
import { formatPlural } from '@/utils/format';

export function ReviewGarmentsScreen({ route, navigation }: RootScreenProps<'ReviewGarments'>) {
  const { drafts, isSaving, saveDrafts, editDraft, removeDraft } = useGarmentDrafts(
    route.params.files.map((file) => ({ file })),
  );
  const sheet = useSheet();
  const [editedId, setEditedId] = useState<string>();
  const editedDraft = drafts.find((draft) => draft.id === editedId);
  const readyCount = drafts.filter((draft) => draft.canSave).length;

  function openDraft(draft: GarmentDraft) {
    setEditedId(draft.id);
    sheet.open();
  }

  function saveOrOpenInvalidDraft() {
    const invalidDraft = saveDrafts();
    if (invalidDraft) openDraft(invalidDraft);
  }

  if (drafts.length === 0) {
    return (
      <Screen title="Review pieces">
        <EmptyState
          illustration={cameraIllustration}
          title="No photos left"
          message="You've removed them all."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Review pieces"
      footer={
        <Button
          label={`Save ${formatPlural(drafts.length, 'piece')}`}
          isLoading={isSaving}
          onPress={saveOrOpenInvalidDraft}
        />
      }
    >
      <Column gap="sm" hasPageMargin style={styles.progress}>
        <Row justify="space-between" wrap>
          <Text aria-live="polite" variant="subheading">
            {readyCount} of {drafts.length} ready
          </Text>
          <Text variant="secondary" color="textSecondary">
            Tap a piece to edit it
          </Text>
        </Row>
        <ProgressBar progress={readyCount / drafts.length} accessibilityLabel="Pieces ready" />
      </Column>
      <ScrollContent contentContainerStyle={styles.rows}>
        {drafts.map((draft, index) => (
          <DraftRow
            key={draft.id}
            draft={draft}
            index={index}
            onPress={() => openDraft(draft)}
            onRemove={() => removeDraft(draft.id)}
          />
        ))}
      </ScrollContent>
      <Sheet {...sheet.props} title="Details" footer={<Button label="Done" onPress={sheet.close} />}>
        {editedDraft && (
          <>
            <Row gap="md">
              <GarmentTile imageUrl={editedDraft.thumbnailUrl} accessibilityLabel="Photo of the piece" size={84} />
              <Column flex={1}>
                <DraftNotice draft={editedDraft} />
              </Column>
            </Row>
            <GarmentForm
              values={editedDraft.values}
              errors={editedDraft.errors}
              onChange={(changes) => editDraft(editedDraft.id, changes)}
            />
          </>
        )}
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingBottom: spacing.lg },
  rows: { gap: spacing.md },
});
