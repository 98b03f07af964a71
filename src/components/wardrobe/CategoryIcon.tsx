import Svg, { Path } from 'react-native-svg';

import type { Category } from '@/api/generated/api.schemas';
import { colors } from '@/styles/tokens';

/** Outlines on a 32 × 32 grid. The icon font has no trousers, dress or coat. */
const PATHS: Record<Category, string> = {
  top: 'M12 6a4 3.4 0 0 0 8 0l5 2 4 6-4 2.5-2-2.5V27H9V14l-2 2.5L3 14l4-6z',
  bottom: 'M10 4h12l2 24h-6l-2-16-2 16H8zM10 7h12M16 7v5',
  dress: 'M12 6l4 2.5L20 6l1 3-2 5 6 13q-9 3-18 0l6-13-2-5zM12 6V3M20 6V3M13 14h6',
  outerwear: 'M13 4h6l6 3 4 16-4 1-2-9v13H9V15l-2 9-4-1L7 7zM13 4l3 8M19 4l-3 8M16 12v16M11.5 21h2M18.5 21h2',
  shoes: 'M3 10q4 3 8-1l8 7 7 2q3 1 3 4v2H3zM3 21h26M13.5 11.5l-2 2M16.5 14l-2 2',
  bag: 'M7 12h18l2 15H5zM11 15V9a5 5 0 0 1 10 0v6V9a5 5 0 0 0-10 0',
  accessory: 'M9 17q0-9 7-9t7 9q7 1 7 3.5T16 24 2 20.5 9 17zM9 17q7 3 14 0q-7 3-14 0',
};

type Props = { category: Category };

export function CategoryIcon({ category }: Props) {
  return (
    <Svg aria-hidden width={32} height={32} viewBox="0 0 32 32">
      <Path
        d={PATHS[category]}
        fill={colors.accentSubtle}
        stroke={colors.text}
        strokeWidth={1.3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
