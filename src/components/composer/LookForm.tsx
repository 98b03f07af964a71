import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { Look } from '@/api/generated/api.schemas';
import { Button, Column, FormScreen, Notice, ProgressBar } from '@/components/common';
import { useDiscardConfirmation } from '@/hooks/common/useDiscardConfirmation';
import { useSheet } from '@/hooks/common/useSheet';
import { useSaveLook } from '@/hooks/looks/useSaveLook';
import { addMedia, findHashtagError, type LookDraft } from '@/utils/lookDraft';

import { DraftFields } from './DraftFields';
import { MediaEditor } from './MediaEditor';
import { MediaPrompt } from './MediaPrompt';
import { MediaSourceSheet } from './MediaSourceSheet';

type Props = {
  title: string;
  initialDraft: LookDraft;
  /** Undefined for a new look. */
  editedLookId: string | undefined;
  onSaved: (look: Look) => void;
};

export function LookForm({ title, initialDraft, editedLookId, onSaved }: Props) {
  const [draft, setDraft] = useState(initialDraft);
  const { saveLook, isSaving, error, uploadProgress } = useSaveLook(editedLookId);
  const sourceSheet = useSheet();
  const [cover] = draft.media;
  const isNew = editedLookId === undefined;
  const isDirty = draft !== initialDraft;
  const isUploading = isNew && isSaving;
  const markSaved = useDiscardConfirmation(isDirty);
  const canSave = cover !== undefined && (isNew || isDirty) && !findHashtagError(draft);
  const saveLabel = isNew ? 'Post look' : 'Save changes';

  function submitDraft() {
    Keyboard.dismiss();
    saveLook(draft, {
      onSuccess: (look) => {
        markSaved();
        onSaved(look);
      },
    });
  }

  return (
    <FormScreen
      title={title}
      footer={
        <>
          {error && <Notice tone="danger" title={getErrorMessage(error)} message="Your draft is still here." />}
          {isUploading && <ProgressBar progress={uploadProgress} accessibilityLabel="Upload progress" />}
          <Button
            label={isUploading ? `Uploading ${Math.round(uploadProgress * 100)}%` : saveLabel}
            disabled={!canSave}
            isLoading={isSaving}
            onPress={submitDraft}
          />
        </>
      }
    >
      <Column gap="lg" style={isSaving && styles.locked}>
        {cover === undefined ? (
          <MediaPrompt onPress={sourceSheet.open} />
        ) : (
          <MediaEditor
            draft={draft}
            cover={cover}
            setDraft={setDraft}
            canChangeMedia={isNew}
            onAddPhotos={sourceSheet.open}
          />
        )}
        <DraftFields draft={draft} onChange={(changes) => setDraft((current) => ({ ...current, ...changes }))} />
      </Column>
      <MediaSourceSheet
        {...sourceSheet.props}
        photoCount={draft.media.length}
        onPick={(files, mediaType) => setDraft((current) => addMedia(current, files, mediaType))}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  locked: { pointerEvents: 'none' },
});
