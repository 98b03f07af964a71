export const AVATAR_PHOTO_TIPS = [
  { icon: 'human', text: 'One person, head to feet, facing the camera.' },
  { icon: 'tshirt-crew-outline', text: 'Fitted clothes, with arms slightly out.' },
  { icon: 'white-balance-sunny', text: 'Even light and a plain background.' },
] as const;

export const GARMENT_PHOTO_TIPS = [
  { icon: 'hanger', text: 'One garment, spread flat or on a hanger, front side showing.' },
  { icon: 'crop-free', text: 'All of it in view, on a background of another colour.' },
] as const;
