import type { Category } from '@/api/generated/api.schemas';

export type TryOnParamList = {
  Avatars: undefined;
  AddAvatar: undefined;
  GarmentPicker: { category: Category } | undefined;
  TryOnResult: { jobId: string };
  TryOnHistory: undefined;
};
