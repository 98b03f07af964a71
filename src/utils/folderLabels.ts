import type { Folder } from '@/api/generated/api.schemas';

import { formatPlural } from './format';

export function formatFolderAudience({ members }: Folder) {
  return members.length > 1 ? formatPlural(members.length, 'member') : 'Only you';
}

export function formatFolderSummary(folder: Folder, separator = ' · ') {
  return [formatPlural(folder.itemCount, 'item'), formatFolderAudience(folder)].join(separator);
}
