import type { Avatar, Category, TryOnJob } from '@/api/generated/api.schemas';
import type { TryOnSelectionItem } from '@/utils/tryOnSlots';

import { COAT } from './orderFixtures';

export function buildAvatar(fields: Partial<Avatar> = {}): Avatar {
  return {
    id: 'avatar-1',
    name: 'Me',
    isSelf: true,
    consentGiven: false,
    status: 'ready',
    rejectionReason: null,
    rejectionMessage: null,
    photoUrl: '/avatars/avatar-1/photo',
    thumbnailUrl: '/avatars/avatar-1/photo?size=list',
    framedPhotoUrl: '/avatars/avatar-1/framed-photo',
    createdAt: '2027-01-09T10:00:00Z',
    ...fields,
  };
}

export function buildSelectionItem(id: string, category: Category, source: TryOnSelectionItem['source'] = 'product') {
  return { source, id, category, title: id, imageUrl: null };
}

export const RUNNING_JOB: TryOnJob = {
  id: 'job-1',
  avatarId: 'avatar-1',
  avatar: buildAvatar(),
  productIds: [COAT.id],
  items: [{ ...buildSelectionItem(COAT.id, 'outerwear'), title: COAT.title, product: COAT }],
  lookId: null,
  pose: 'standing',
  background: 'studio',
  lighting: 'soft',
  seed: 1,
  status: 'running',
  stage: 'warping',
  progress: 0.5,
  resultUrl: null,
  thumbnailUrl: null,
  error: null,
  createdAt: '2027-01-09T10:00:00Z',
  updatedAt: '2027-01-09T10:00:01Z',
};

export const DONE_JOB: TryOnJob = {
  ...RUNNING_JOB,
  status: 'done',
  stage: 'done',
  progress: 1,
  resultUrl: '/tryon/job-1/result',
  thumbnailUrl: '/tryon/job-1/result?size=list',
  updatedAt: '2027-01-09T10:00:04Z',
};
