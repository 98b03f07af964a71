import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row, SelectionOutline, Text, Touchable, UnderlineTabs } from '@/components/common';
import { selectPresets, useTryOnStore } from '@/stores/tryOnStore';
import { colors, radii, spacing } from '@/styles/tokens';
import { toOptions } from '@/utils/labels';

import { PRESET_KIND_LABELS, type PresetKind, PRESETS } from './presets';

export function PresetPicker() {
  const [kind, setKind] = useState<PresetKind>('pose');
  const selectedValue = useTryOnStore((state) => state.presets[kind]);
  return (
    <Column gap="md">
      <UnderlineTabs options={toOptions(PRESET_KIND_LABELS)} value={kind} onChange={setKind} />
      <Row role="radiogroup" aria-label={PRESET_KIND_LABELS[kind]} gap="sm" align="flex-start">
        {Object.entries(PRESETS[kind]).map(([value, { label, thumbnail }]) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={value}
              role="radio"
              aria-checked={isSelected}
              accessibilityLabel={label}
              haptic="selection"
              onPress={() => selectPresets({ [kind]: value })}
              style={styles.option}
            >
              <View>
                <Image source={thumbnail} accessibilityLabel="" contentPosition="top" style={styles.thumbnail} />
                {isSelected && <SelectionOutline />}
              </View>
              <Text
                variant="caption"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, gap: spacing.xs },
  thumbnail: { height: 84, borderRadius: radii.card, backgroundColor: colors.surface },
});
