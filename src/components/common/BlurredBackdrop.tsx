import { StyleSheet } from 'react-native';

import { RemoteImage } from './RemoteImage';

const BLUR_RADIUS = 30;

type Props = { url: string };

/** Fills the bars beside an uncropped photo with a blurred copy of it. */
export function BlurredBackdrop({ url }: Props) {
  return <RemoteImage url={url} blurRadius={BLUR_RADIUS} style={StyleSheet.absoluteFill} />;
}
