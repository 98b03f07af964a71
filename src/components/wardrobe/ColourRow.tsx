import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import type { Colour } from '@/api/generated/api.schemas';
import { Button, Row, Sheet, Text, Touchable, ValueRow } from '@/components/common';
import { useFontScale } from '@/hooks/common/useFontScale';
import { useSheet } from '@/hooks/common/useSheet';
import { SWATCH_COLORS } from '@/styles/garmentColours';
import { colors, radii, spacing } from '@/styles/tokens';
import { COLOUR_LABELS, toOptions } from '@/utils/labels';

/** At the default text size. */
const COLUMN_COUNT = 4;
const MULTICOLOUR_GRADIENT = [
  SWATCH_COLORS.red,
  SWATCH_COLORS.yellow,
  SWATCH_COLORS.green,
  SWATCH_COLORS.blue,
] as const;

type Props = { colour: Colour | null; onChange: (colour: Colour | null) => void };

export function ColourRow({ colour, onChange }: Props) {
  const sheet = useSheet();
  const columnCount = Math.round(COLUMN_COUNT / useFontScale());

  function chooseColour(newColour: Colour | null) {
    sheet.close();
    onChange(newColour);
  }

  return (
    <>
      <ValueRow
        label="Colour"
        value={colour && COLOUR_LABELS[colour]}
        placeholder="Add colour"
        accessory={colour && <Swatch colour={colour} size={16} />}
        onPress={sheet.open}
      />
      <Sheet {...sheet.props} title="Colour">
        <Row role="radiogroup" wrap align="stretch">
          {toOptions(COLOUR_LABELS).map(({ value, label }) => (
            <Touchable
              key={value}
              role="radio"
              aria-checked={value === colour}
              accessibilityLabel={label}
              haptic="selection"
              onPress={() => chooseColour(value)}
              style={[styles.option, { width: `${100 / columnCount}%` }, value === colour && styles.selectedOption]}
            >
              <Swatch colour={value} size={40} />
              <Text variant="caption" weight="medium" numberOfLines={1}>
                {label}
              </Text>
            </Touchable>
          ))}
        </Row>
        {colour && <Button label="Remove colour" variant="secondary" onPress={() => chooseColour(null)} />}
      </Sheet>
    </>
  );
}

function Swatch({ colour, size }: { colour: Colour; size: number }) {
  const style = [styles.swatch, { width: size, height: size }];
  if (colour === 'multicolour')
    return <LinearGradient colors={MULTICOLOUR_GRADIENT} start={[0, 0]} end={[1, 1]} style={style} />;
  return (
    <View style={[style, { backgroundColor: SWATCH_COLORS[colour] }, colour === 'white' && styles.outlinedSwatch]} />
  );
}

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  selectedOption: { backgroundColor: colors.accentSubtle },
  swatch: { borderRadius: radii.circle },
  outlinedSwatch: { borderWidth: 1, borderColor: colors.borderStrong },
});
