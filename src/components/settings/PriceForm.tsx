import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { FormTextField, IconCircle, Row, Text } from '@/components/common';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { spacing } from '@/styles/tokens';
import { formatMoneyInput, parseMoney } from '@/utils/format';
import { formatPriceRange, type PriceRange } from '@/utils/priceRange';

import { ChoiceGrid, ChoiceTile } from './ChoiceGrid';
import { SectionForm, type SectionProps } from './SectionForm';

const PRESETS = [
  { label: 'Budget', icon: 'tag-outline', priceMin: 0, priceMax: 5_000 },
  { label: 'High street', icon: 'storefront-outline', priceMin: 3_000, priceMax: 12_000 },
  { label: 'Premium', icon: 'diamond-stone', priceMin: 10_000, priceMax: 100_000 },
  { label: 'Mix and match', icon: 'shuffle-variant', priceMin: 0, priceMax: 30_000 },
] as const;
const FIELDS = [
  { name: 'priceMin', label: 'Lowest price' },
  { name: 'priceMax', label: 'Highest price' },
] as const;

const amountSchema = z.string().transform(parseMoney).pipe(z.number('Enter an amount, such as 50.'));
const formSchema = z
  .object({ priceMin: amountSchema, priceMax: amountSchema })
  .refine(({ priceMin, priceMax }) => priceMin <= priceMax, {
    path: ['priceMax'],
    message: "This can't be below the lowest price.",
  });

const formatAmount = (amountMinor: number) => formatMoneyInput(amountMinor).replace('.00', '');

export function PriceForm({ me, ...sectionProps }: SectionProps) {
  const isLargeText = useIsLargeText();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { priceMin: formatAmount(me.priceMin), priceMax: formatAmount(me.priceMax) },
  });
  const [priceMin, priceMax] = useWatch({ control: form.control, name: ['priceMin', 'priceMax'] }).map(parseMoney);

  function applyPreset(range: PriceRange) {
    form.clearErrors();
    for (const { name } of FIELDS) form.setValue(name, formatAmount(range[name]), { shouldDirty: true });
  }

  return (
    <SectionForm {...sectionProps} form={form}>
      <ChoiceGrid>
        {PRESETS.map((preset) => (
          <ChoiceTile
            key={preset.label}
            role="radio"
            label={`${preset.label}, ${formatPriceRange(preset)}`}
            isSelected={preset.priceMin === priceMin && preset.priceMax === priceMax}
            onPress={() => applyPreset(preset)}
            isFullWidth={isLargeText}
            style={styles.tile}
          >
            {!isLargeText && <IconCircle icon={preset.icon} size={44} fill="background" />}
            <Text variant="subheading" style={!isLargeText && styles.presetName}>
              {preset.label}
            </Text>
            <Text variant="secondary" color="textSecondary">
              {formatPriceRange(preset)}
            </Text>
          </ChoiceTile>
        ))}
      </ChoiceGrid>
      <Row gap="md" align="flex-start">
        {FIELDS.map((field) => (
          <FormTextField
            key={field.name}
            {...field}
            control={form.control}
            icon="currency-eur"
            inputMode="decimal"
            selectTextOnFocus
            containerStyle={styles.field}
          />
        ))}
      </Row>
    </SectionForm>
  );
}

const styles = StyleSheet.create({
  tile: { padding: spacing.lg },
  presetName: { marginTop: spacing.md },
  field: { flex: 1 },
});
