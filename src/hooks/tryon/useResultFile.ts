import { useMutation } from '@tanstack/react-query';

import { downloadFile } from '@/api/mediaFiles';
import { getServices } from '@/services/registry';
import { promptForSettings } from '@/stores/dialogStore';
import { showErrorToast, showToast } from '@/stores/toastStore';

const RESULT_FILE_NAME = 'twirl-try-on.jpg';

async function saveResult(resultUrl: string) {
  const outcome = await getServices().mediaLibrary.saveImage(await downloadFile(resultUrl, RESULT_FILE_NAME));
  if (outcome === 'saved') showToast('Saved to your photos.');
  else
    void promptForSettings({ title: 'Photo access is off', message: 'Allow Twirl to add to your photos in Settings.' });
}

async function shareResult(resultUrl: string) {
  await getServices().sharing.shareFile(await downloadFile(resultUrl, RESULT_FILE_NAME), 'image/jpeg');
}

export function useSaveResult() {
  return useMutation({ mutationFn: saveResult, onError: showErrorToast });
}

export function useShareResult() {
  return useMutation({ mutationFn: shareResult, onError: showErrorToast });
}
