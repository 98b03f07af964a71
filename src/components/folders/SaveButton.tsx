import { IconButton } from '@/components/common';
import { useSheet } from '@/hooks/common/useSheet';
import { type SaveTarget, useSavedItems } from '@/hooks/folders/useSavedItems';

import { SaveToFolderSheet } from './SaveToFolderSheet';

type Props = SaveTarget & { variant?: 'plain' | 'overlay' };

/** A bookmark that opens the folder choices, and is filled while the target is in any folder. */
export function SaveButton({ variant, ...target }: Props) {
  const isSaved = useSavedItems(target).length > 0;
  const sheet = useSheet();
  return (
    <>
      <IconButton
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        accessibilityLabel={isSaved ? 'Saved to a folder' : 'Save to a folder'}
        variant={variant}
        onPress={sheet.open}
      />
      <SaveToFolderSheet {...sheet.props} target={target} />
    </>
  );
}
