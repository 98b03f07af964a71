import type { OutfitItem, ProductSummary } from '@/api/generated/api.schemas';
import type { LocalFile } from '@/services/types';

export type WardrobeParamList = {
  AddGarment: { file: LocalFile } | { product: ProductSummary };
  ReviewGarments: { files: LocalFile[] };
  ScanBarcode: undefined;
  GarmentDetail: { garmentId: string };
  Outfits: undefined;
  /**
   * Without `outfitId` it creates an outfit. `calendarDay` is the day from which a saved outfit was opened.
   * The other parameters prefill the form.
   */
  OutfitEditor:
    | {
        outfitId?: string;
        calendarDay?: { date: string; planId?: string };
        date?: string;
        planId?: string;
        name?: string;
        items?: OutfitItem[];
      }
    | undefined;
  Calendar: undefined;
  PlanDetail: { planId: string };
  /** `planId` edits a plan. `newPlanId` creates a plan with that id and returns to the calling screen. */
  PlanEditor: { planId?: string; newPlanId?: string } | undefined;
};
