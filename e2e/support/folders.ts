import type { Folder, FolderItem } from '@/api/generated/api.schemas';

import type { Account } from './accounts';
import { getFirstProduct } from './tryOn';

/** Creates a folder with one product and an invite link. */
export async function createSharedFolder(owner: Account) {
  const { api } = owner;
  const { id } = (await api.post<Folder>('/folders', { name: 'Summer wedding' })).data;
  const product = await getFirstProduct(owner, 'dress');
  const { data: item } = await api.post<FolderItem>(`/folders/${id}/items`, { refType: 'product', refId: product.id });
  const { data: folder } = await api.put<Folder>(`/folders/${id}/invite`);
  return { folder, item };
}
