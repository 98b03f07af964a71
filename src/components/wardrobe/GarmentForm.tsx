import { StyleSheet, View } from 'react-native';

import { Chip, FieldError, Row, SectionHeader, SelectSheet, ValueRow } from '@/components/common';
import { useSheet } from '@/hooks/common/useSheet';
import { spacing } from '@/styles/tokens';
import { CATEGORY_LABELS, SEASON_LABELS, toOptions } from '@/utils/labels';
import type { GarmentFormErrors, GarmentFormValues } from '@/utils/wardrobe/garmentForm';

import { CategoryIcon } from './CategoryIcon';
import { ColourRow } from './ColourRow';
import { InputRow } from './InputRow';
import { TagField } from './TagField';

const MAX_NAME_LENGTH = 120;
const MAX_BRAND_LENGTH = 80;

const CATEGORY_OPTIONS = toOptions(CATEGORY_LABELS).map((option) => ({
  ...option,
  leading: <CategoryIcon category={option.value} />,
}));

type Props = {
  values: GarmentFormValues;
  errors: GarmentFormErrors;
  onChange: (changes: Partial<GarmentFormValues>) => void;
};

export function GarmentForm({ values, errors, onChange }: Props) {
  const categorySheet = useSheet();
  return (
    <View>
      <ValueRow
        label="Category"
        value={values.category && CATEGORY_LABELS[values.category]}
        placeholder="Choose one"
        onPress={categorySheet.open}
      />
      <SelectSheet
        {...categorySheet.props}
        title="Category"
        options={CATEGORY_OPTIONS}
        value={values.category}
        onChange={(category) => onChange({ category })}
      />
      <FieldError message={errors.category} />
      <ColourRow colour={values.colour} onChange={(colour) => onChange({ colour })} />
      <InputRow
        label="Brand"
        placeholder="Add brand"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_BRAND_LENGTH}
        value={values.brand}
        onChangeText={(brand) => onChange({ brand })}
      />
      <InputRow
        label="Name"
        placeholder="Optional"
        maxLength={MAX_NAME_LENGTH}
        value={values.name}
        onChangeText={(name) => onChange({ name })}
      />
      <InputRow
        label="Price paid (€)"
        placeholder="Optional"
        keyboardType="decimal-pad"
        value={values.priceText}
        error={errors.priceText}
        onChangeText={(priceText) => onChange({ priceText })}
      />
      <View style={styles.seasons}>
        <SectionHeader title="Season" />
        <Row wrap style={styles.chips}>
          {toOptions(SEASON_LABELS).map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              isSelected={value === values.season}
              onPress={() => onChange({ season: value === values.season ? null : value })}
            />
          ))}
        </Row>
      </View>
      <TagField tags={values.tags} onChange={(tags) => onChange({ tags })} />
    </View>
  );
}

const styles = StyleSheet.create({
  seasons: { marginVertical: spacing.xs },
  chips: { columnGap: spacing.sm },
});
