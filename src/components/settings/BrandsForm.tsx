import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button, QueryView, SearchField, Skeleton, Text } from '@/components/common';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useBrands } from '@/hooks/search/useSearch';
import { showToast } from '@/stores/toastStore';
import { spacing } from '@/styles/tokens';
import { toggleValue } from '@/utils/toggleValue';

import { ChoiceGrid, ChoiceTile } from './ChoiceGrid';
import { SectionForm, type SectionProps } from './SectionForm';

const MAX_BRAND_COUNT = 10;
const MAX_BRAND_LENGTH = 80;
const TILE_HEIGHT = 84;

export function BrandsForm({ me, ...sectionProps }: SectionProps) {
  const isLargeText = useIsLargeText();
  const form = useForm({ defaultValues: { brands: me.brands } });
  const { value: selectedBrands, onChange } = useController({ control: form.control, name: 'brands' }).field;
  const [searchText, setSearchText] = useState('');
  const typedName = searchText.trim();
  const query = useBrands(typedName);

  function toggleBrand(brand: string) {
    const brands = toggleValue(selectedBrands, brand);
    if (brands.length > MAX_BRAND_COUNT) showToast(`You can pick up to ${MAX_BRAND_COUNT} brands.`, { kind: 'error' });
    else onChange(brands);
  }

  function addTypedBrand() {
    if (!selectedBrands.includes(typedName)) toggleBrand(typedName);
    setSearchText('');
  }

  function renderBrands(listedBrands: string[]) {
    const unlistedBrands = typedName ? [] : selectedBrands.filter((brand) => !listedBrands.includes(brand));
    const isTypedNameListed = listedBrands.some((brand) => brand.toLowerCase() === typedName.toLowerCase());
    return (
      <>
        <ChoiceGrid>
          {[...unlistedBrands, ...listedBrands].map((brand) => (
            <ChoiceTile
              key={brand}
              label={brand}
              isSelected={selectedBrands.includes(brand)}
              onPress={() => toggleBrand(brand)}
              isFullWidth={isLargeText}
              style={styles.tile}
            >
              <Text variant="secondary" weight="bold" align="center" numberOfLines={2} style={styles.name}>
                {brand}
              </Text>
            </ChoiceTile>
          ))}
        </ChoiceGrid>
        {typedName !== '' && !isTypedNameListed && (
          <Button label={`Add “${typedName}”`} icon="plus" variant="secondary" onPress={addTypedBrand} />
        )}
      </>
    );
  }

  return (
    <SectionForm {...sectionProps} form={form}>
      <SearchField
        label="Search brands"
        hint={`${selectedBrands.length} of ${MAX_BRAND_COUNT} picked`}
        maxLength={MAX_BRAND_LENGTH}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryView query={query} skeleton={<Skeleton height={3 * TILE_HEIGHT} />}>
        {({ brands }) => renderBrands(brands)}
      </QueryView>
    </SectionForm>
  );
}

const styles = StyleSheet.create({
  tile: { justifyContent: 'center', minHeight: TILE_HEIGHT, padding: spacing.xs },
  name: { letterSpacing: 0.8, textTransform: 'uppercase' },
});
