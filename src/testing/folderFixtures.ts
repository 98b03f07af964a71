import type { Folder, FolderItem } from '@/api/generated/api.schemas';

import { buildTaggedProduct, LOOK_AUTHOR } from './lookFixtures';
import { TEST_USER } from './renderScreen';

/** A folder that the test user owns and shares with noor. */
export function buildFolder(fields: Partial<Folder> = {}): Folder {
  return {
    id: 'folder-1',
    ownerId: TEST_USER.id,
    name: 'Summer wedding',
    shared: true,
    inviteCode: 'abc123',
    itemCount: 1,
    previews: [],
    members: [
      { user: TEST_USER, role: 'owner' },
      { user: LOOK_AUTHOR, role: 'member' },
    ],
    ...fields,
  };
}

export function buildFolderItem(fields: Partial<FolderItem> = {}): FolderItem {
  return {
    id: 'item-1',
    folderId: 'folder-1',
    refType: 'product',
    refId: 'product-1',
    title: 'Wool coat',
    thumbnailUrl: null,
    product: buildTaggedProduct(),
    addedBy: LOOK_AUTHOR,
    upVotes: 1,
    downVotes: 0,
    myVote: 0,
    commentCount: 0,
    createdAt: '2027-01-01T00:00:00Z',
    ...fields,
  };
}
