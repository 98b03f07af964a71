import { Image } from 'expo-image';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { Style } from '@/api/generated/api.schemas';
import { Text } from '@/components/common';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { colors, radii, spacing } from '@/styles/tokens';
import { STYLE_LABELS, toOptions } from '@/utils/labels';
import { toggleValue } from '@/utils/toggleValue';
import boho from '@assets/styles/boho.webp';
import classic from '@assets/styles/classic.webp';
import minimalist from '@assets/styles/minimalist.webp';
import romantic from '@assets/styles/romantic.webp';
import sporty from '@assets/styles/sporty.webp';
import streetwear from '@assets/styles/streetwear.webp';

import { ChoiceGrid, ChoiceTile } from './ChoiceGrid';
import { SectionForm, type SectionProps } from './SectionForm';

const MIN_STYLE_COUNT = 3;
const STYLE_IMAGES: Record<Style, number> = { minimalist, streetwear, boho, sporty, classic, romantic };

export function StylesForm({ me, ...sectionProps }: SectionProps) {
  const isLargeText = useIsLargeText();
  const form = useForm({ defaultValues: { styles: me.styles } });
  const { value: selectedStyles, onChange } = useController({ control: form.control, name: 'styles' }).field;
  const missingCount = MIN_STYLE_COUNT - selectedStyles.length;
  return (
    <SectionForm
      {...sectionProps}
      form={form}
      disabledLabel={missingCount > 0 ? `Pick ${missingCount} more` : undefined}
    >
      <ChoiceGrid>
        {toOptions(STYLE_LABELS).map(({ value, label }) => (
          <ChoiceTile
            key={value}
            label={label}
            isSelected={selectedStyles.includes(value)}
            onPress={() => onChange(toggleValue(selectedStyles, value))}
            style={styles.tile}
          >
            <Image source={STYLE_IMAGES[value]} accessibilityLabel="" style={StyleSheet.absoluteFill} />
            <View style={styles.label}>
              <Text variant={isLargeText ? 'caption' : 'secondary'} weight="semibold">
                {label}
              </Text>
            </View>
          </ChoiceTile>
        ))}
      </ChoiceGrid>
    </SectionForm>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 1 },
  label: {
    position: 'absolute',
    bottom: spacing.sm,
    left: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceTranslucent,
  },
});
