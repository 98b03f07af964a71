export type WardrobeParamList = {
  GarmentDetail: { garmentId: string };
  OutfitEditor: { outfitId?: string; date?: string } | undefined;
};
