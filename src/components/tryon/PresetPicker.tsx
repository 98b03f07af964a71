import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Column, HorizontalScroll, Row, SelectionOutline, Text, Touchable, UnderlineTabs } from '@/components/common';
import { useFontScale } from '@/hooks/common/useFontScale';
import { selectPresets, useTryOnStore } from '@/stores/tryOnStore';
import { colors, radii, spacing } from '@/styles/tokens';
import { toOptions } from '@/utils/labels';

import { PRESET_KIND_LABELS, type PresetKind, PRESETS } from './presets';

/** At the default text size. */
const THUMBNAIL_HEIGHT = 84;

export function PresetPicker() {
  const [kind, setKind] = useState<PresetKind>('pose');
  const selectedValue = useTryOnStore((state) => state.presets[kind]);
  const options = Object.entries(PRESETS[kind]);
  const fontScale = useFontScale();
  const rowWidth = useWindowDimensions().width - 2 * spacing.page;
  // The options fill one row. With large text they grow with their labels, and the row scrolls.
  const optionWidth = ((rowWidth + spacing.sm) / options.length - spacing.sm) * fontScale;
  return (
    <Column gap="md">
      <UnderlineTabs options={toOptions(PRESET_KIND_LABELS)} value={kind} onChange={setKind} />
      <HorizontalScroll key={kind} isInsidePageMargin>
        <Row role="radiogroup" aria-label={PRESET_KIND_LABELS[kind]} gap="sm" align="flex-start">
          {options.map(([value, { label, thumbnail }]) => {
            const isSelected = value === selectedValue;
            return (
              <Touchable
                key={value}
                role="radio"
                aria-checked={isSelected}
                accessibilityLabel={label}
                haptic="selection"
                onPress={() => selectPresets({ [kind]: value })}
                style={[styles.option, { width: optionWidth }]}
              >
                <View>
                  <Image
                    source={thumbnail}
                    accessibilityLabel=""
                    contentPosition="top"
                    style={[styles.thumbnail, { height: THUMBNAIL_HEIGHT * fontScale }]}
                  />
                  {isSelected && <SelectionOutline />}
                </View>
                <Text
                  variant="caption"
                  weight={isSelected ? 'semibold' : 'medium'}
                  color={isSelected ? 'text' : 'textSecondary'}
                  align="center"
                >
                  {label}
                </Text>
              </Touchable>
            );
          })}
        </Row>
      </HorizontalScroll>
    </Column>
  );
}

const styles = StyleSheet.create({
  option: { gap: spacing.xs },
  thumbnail: { borderRadius: radii.card, backgroundColor: colors.surface },
});
