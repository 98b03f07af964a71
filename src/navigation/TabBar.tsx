import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, Text, Touchable } from '@/components/common';
import { colors, radii, spacing } from '@/styles/tokens';
import type { TabParamList } from '@/types/navigation';

const MAX_LABEL_FONT_SCALE = 1.15;

const TABS: Record<keyof TabParamList, { label: string; icon: IconName; selectedIcon: IconName }> = {
  Feed: { label: 'Feed', icon: 'home-variant-outline', selectedIcon: 'home-variant' },
  Shop: { label: 'Shop', icon: 'shopping-outline', selectedIcon: 'shopping' },
  TryOn: { label: 'Try-On', icon: 'auto-fix', selectedIcon: 'auto-fix' },
  Wardrobe: { label: 'Wardrobe', icon: 'wardrobe-outline', selectedIcon: 'wardrobe' },
  Profile: { label: 'Profile', icon: 'account-outline', selectedIcon: 'account' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="tablist"
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => {
        const { label, icon, selectedIcon } = TABS[route.name as keyof TabParamList];
        const isSelected = index === state.index;
        const color = isSelected ? 'text' : 'textSecondary';

        function handlePress() {
          const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            accessibilityLabel={label}
            testID={`tab-${label}`}
            haptic="selection"
            onPress={handlePress}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={isSelected ? selectedIcon : icon} color={color} />
            </View>
            <Text
              variant="caption"
              weight={isSelected ? 'bold' : 'medium'}
              color={color}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.background },
  tab: { flex: 1, alignItems: 'center', paddingVertical: 6 },
  indicator: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  selectedIndicator: { backgroundColor: colors.accentSubtle },
});
