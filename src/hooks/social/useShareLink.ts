import { getServices } from '@/services/registry';
import { showErrorToast, showToast } from '@/stores/toastStore';

export type SharePath = `/${'looks' | 'products' | 'users' | 'invites'}/${string}`;

/** The public HTTPS link of `path`. `message` accompanies it in the system's share sheet. */
export function useShareLink(path: SharePath, message?: string) {
  const { apiUrl, sharing } = getServices();
  const url = `${apiUrl}/share${path}`;
  return {
    url,
    shareLink: () => sharing.shareLink(url, message).catch(showErrorToast),
    copyLink: () => sharing.copyText(url).then(() => showToast('Link copied'), showErrorToast),
  };
}
