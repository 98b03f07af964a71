import { IconButton } from '@/components/common';
import { getServices } from '@/services/registry';
import { showToast } from '@/stores/toastStore';

type Props = { text: string; accessibilityLabel: string };

export function CopyButton({ text, accessibilityLabel }: Props) {
  async function copyText() {
    await getServices().sharing.copyText(text);
    showToast('Copied');
  }

  return (
    <IconButton icon="content-copy" color="textSecondary" accessibilityLabel={accessibilityLabel} onPress={copyText} />
  );
}
