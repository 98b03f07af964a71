import { StyleSheet } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { Button, Notice } from '@/components/common';
import type { GarmentDraft } from '@/hooks/wardrobe/useGarmentDrafts';

const NOTICES = {
  scanned: { icon: 'barcode-scan', message: 'We found it. Tap any detail to change it.' },
  detecting: { icon: 'auto-fix', tone: 'neutral', message: "We're filling these in for you." },
  detected: { icon: 'auto-fix', message: 'We filled these in. Tap any to change it.' },
  undetected: { message: "We couldn't tell what this is. Choose a category to save it." },
  offline: { tone: 'neutral', message: "Choose a category and save. We'll fill in the rest once you're online." },
} as const;

type Props = { draft: GarmentDraft };

export function DraftNotice({ draft: { status, uploadError, retryUpload } }: Props) {
  if (status === 'unusable') return <Notice tone="danger" message={getErrorMessage(uploadError)} />;
  if (status === 'interrupted') {
    return (
      <Notice
        tone="neutral"
        message="We couldn't look at this photo just now. You can still choose a category and save."
      >
        <Button label="Retry" variant="dark" size="small" onPress={retryUpload} style={styles.retry} />
      </Notice>
    );
  }
  return <Notice {...NOTICES[status]} />;
}

const styles = StyleSheet.create({
  retry: { alignSelf: 'flex-start' },
});
