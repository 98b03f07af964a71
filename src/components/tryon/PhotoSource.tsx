import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Category } from '@/api/generated/api.schemas';
import { uploadFile } from '@/api/mediaFiles';
import {
  HorizontalScroll,
  IconCircle,
  PhotoSourceSheet,
  Pill,
  ProgressBar,
  ScrollContent,
  Text,
  TipsCard,
  Touchable,
} from '@/components/common';
import { useSheet } from '@/hooks/common/useSheet';
import type { LocalMedia } from '@/services/types';
import { showErrorToast } from '@/stores/toastStore';
import { checkItemLimit, toggleItem } from '@/stores/tryOnStore';
import { colors, radii, spacing } from '@/styles/tokens';
import { CATEGORY_LABELS } from '@/utils/labels';

import { GARMENT_PHOTO_TIPS } from './photoTips';

type Props = { categories: Category[]; initialCategory?: Category; onAdded: () => void };

/** Adds a photo of any garment to the selection. */
export function PhotoSource({ categories, initialCategory = 'top', onAdded }: Props) {
  const [category, setCategory] = useState(initialCategory);
  const [uploadProgress, setUploadProgress] = useState(0);
  const sheet = useSheet();
  const upload = useMutation({
    mutationFn: (photo: LocalMedia) => uploadFile(photo, setUploadProgress),
    onSuccess: (media, photo) =>
      toggleItem({
        source: 'photo',
        id: media.id,
        category,
        title: `${CATEGORY_LABELS[category]} from a photo`,
        imageUrl: photo.uri,
      }),
    onError: showErrorToast,
  });

  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <HorizontalScroll isInsidePageMargin>
        {categories.map((value) => (
          <Pill
            key={value}
            label={CATEGORY_LABELS[value]}
            isSelected={value === category}
            onPress={() => setCategory(value)}
          />
        ))}
      </HorizontalScroll>
      <Touchable
        accessibilityLabel="Add a garment photo"
        disabled={upload.isPending}
        onPress={() => checkItemLimit() && sheet.open()}
        style={styles.picker}
      >
        <IconCircle icon="camera-plus-outline" size={88} fill="accentSubtle" />
        <Text variant="subheading">{upload.isPending ? 'Uploading your photo' : 'Add a garment photo'}</Text>
        {upload.isPending ? (
          <ProgressBar progress={uploadProgress} accessibilityLabel="Upload progress" />
        ) : (
          <Text variant="secondary" color="textSecondary" align="center">
            Spotted something in a shop or online? Snap it or use a screenshot.
          </Text>
        )}
      </Touchable>
      <TipsCard title="Photo tips" tips={GARMENT_PHOTO_TIPS} isInitiallyExpanded />
      <PhotoSourceSheet
        {...sheet.props}
        title="Add a garment photo"
        cameraHint="Fit the whole garment in the frame."
        onPick={([photo]) => photo && upload.mutate(photo, { onSuccess: onAdded })}
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.sm },
  picker: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radii.card,
  },
});
