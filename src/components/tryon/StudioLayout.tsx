import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Row } from '@/components/common';
import { PORTRAIT_ASPECT_RATIO } from '@/styles/tokens';

/** The height of the header, the presets, the footer and the tab bar together, in points. */
const CONTROLS_HEIGHT = 372;
const MIN_AVATAR_WIDTH = 192;
/** The avatar's share of the window width at which each slot is about square. */
const MAX_AVATAR_WIDTH_RATIO = 0.68;

type Props = { avatar: ReactNode; slots: ReactNode };

/** The avatar beside the column of slots. It shrinks on a short screen, so that the presets stay in view. */
export function StudioLayout({ avatar, slots }: Props) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const availableHeight = height - insets.top - insets.bottom - CONTROLS_HEIGHT;
  const avatarWidth = Math.min(availableHeight * PORTRAIT_ASPECT_RATIO, width * MAX_AVATAR_WIDTH_RATIO);
  return (
    <Row gap="sm" align="stretch">
      <View style={{ width: avatarWidth, minWidth: MIN_AVATAR_WIDTH }}>{avatar}</View>
      <Column flex={1} gap="sm">
        {slots}
      </Column>
    </Row>
  );
}
