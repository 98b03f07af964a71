import { useWindowDimensions } from 'react-native';

import { PORTRAIT_ASPECT_RATIO } from '@/styles/tokens';
import { getFrameAspectRatio, type Size } from '@/utils/pinLayout';

/** Leaves room for the creator's row and the footer on a short screen. */
const MAX_HEIGHT_RATIO = 0.75;

/** The size of a look's full-width media area, which follows the shape of its cover. */
export function useLookFrame(cover: Size | undefined): Size {
  const { width, height: windowHeight } = useWindowDimensions();
  const aspectRatio = cover ? getFrameAspectRatio(cover) : PORTRAIT_ASPECT_RATIO;
  return { width, height: Math.round(Math.min(width / aspectRatio, windowHeight * MAX_HEIGHT_RATIO)) };
}
