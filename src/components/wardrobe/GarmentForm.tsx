import { View } from 'react-native';

import { FieldError, SelectSheet, ValueRow } from '@/components/common';
import { useSheet } from '@/hooks/common/useSheet';
import { CATEGORY_LABELS, toOptions } from '@/utils/labels';
import type { GarmentFormErrors, GarmentFormValues } from '@/utils/wardrobe/garmentForm';

import { CategoryIcon } from './CategoryIcon';
import { ColourRow } from './ColourRow';
import { InputRow } from './InputRow';
import { SeasonRow } from './SeasonRow';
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
      <SeasonRow season={values.season} onChange={(season) => onChange({ season })} />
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
      <TagField tags={values.tags} onChange={(tags) => onChange({ tags })} />
    </View>
  );
}
