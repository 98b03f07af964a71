import { useEffect, useRef, useState } from 'react';
import { type LayoutRectangle, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, durationsMs, sizes, spacing } from '@/styles/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';

const TIMING = { duration: durationsMs.normal };
/** The part of the previous tab that stays in view when the tabs scroll, in points. */
const PREVIOUS_TAB_WIDTH = 96;

type Props<Value extends string> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** Tabs that share the width, and scroll sideways when large text makes them wider than that. */
export function UnderlineTabs<Value extends string>({ options, value, onChange }: Props<Value>) {
  const [tabLayouts, setTabLayouts] = useState<Partial<Record<Value, LayoutRectangle>>>({});
  const scrollViewRef = useRef<ScrollView>(null);
  const selectedLayout = tabLayouts[value];

  useEffect(() => {
    if (selectedLayout) scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedLayout.x - PREVIOUS_TAB_WIDTH) });
  }, [selectedLayout]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      <View role="tablist" style={styles.tabs}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              accessibilityLabel={option.label}
              haptic="selection"
              onPress={() => onChange(option.value)}
              onLayout={({ nativeEvent: { layout } }) =>
                setTabLayouts((layouts) => ({ ...layouts, [option.value]: layout }))
              }
              style={styles.tab}
            >
              <Text
                variant="secondary"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'text' : 'textSecondary'}
                numberOfLines={1}
              >
                {option.label}
              </Text>
            </Touchable>
          );
        })}
        {selectedLayout && <Underline x={selectedLayout.x} width={selectedLayout.width} />}
      </View>
    </ScrollView>
  );
}

function Underline({ x, width }: { x: number; width: number }) {
  const animatedStyle = useAnimatedStyle(() => ({
    width: withTiming(width, TIMING),
    transform: [{ translateX: withTiming(x, TIMING) }],
  }));
  return <Animated.View style={[styles.underline, animatedStyle]} />;
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  scrollContent: { flexGrow: 1 },
  tabs: { flexGrow: 1, flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.border },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
  underline: { position: 'absolute', left: 0, bottom: -1, height: 2, backgroundColor: colors.text },
});
