import { useState } from 'react';
import { View } from 'react-native';

import type { Product } from '@/api/generated/api.schemas';
import { AlertSwitch } from '@/components/alerts/AlertSwitch';
import { CartButton } from '@/components/cart/CartButton';
import { ItemRow } from '@/components/cart/ItemRow';
import { SizeSelector } from '@/components/cart/SizeSelector';
import { ProductGrid } from '@/components/catalog/ProductGrid';
import { Column, ListRow, OverlayBar, Screen, SectionHeader, Sheet, Text } from '@/components/common';
import { SaveButton } from '@/components/folders/SaveButton';
import { ShareButton } from '@/components/social/ShareButton';
import { invalidateCatalog, useProducts } from '@/hooks/catalog/useProducts';
import { type SizeSelection, useSizeSelection } from '@/hooks/catalog/useSizeSelection';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { isDrop } from '@/utils/drops';
import { createProductItem } from '@/utils/wardrobe/outfits';

import { DropNotice } from './DropNotice';
import { ProductFacts } from './ProductFacts';
import { ProductFooter } from './ProductFooter';
import { ProductGallery, useGalleryFrame } from './ProductGallery';
import { ProductHeading } from './ProductHeading';

type Props = { product: Product; lookId: string | undefined };

/** A loaded product, followed by an endless list of similar ones. */
export function ProductDetail({ product, lookId }: Props) {
  const selection = useSizeSelection(product);
  const similarProducts = useProducts({ category: product.category, gender: product.gender });
  const frame = useGalleryFrame();
  const [isPastGallery, setIsPastGallery] = useState(false);
  return (
    <Screen
      isFullBleed
      footer={
        <ProductFooter
          product={product}
          lookId={lookId}
          stockAlert={selection.stockAlert}
          onAddToCart={selection.addToCart}
        />
      }
    >
      <OverlayBar isOpaque={isPastGallery} title={product.title}>
        <SaveButton variant="overlay" refType="product" refId={product.id} />
        <ShareButton variant="overlay" path={`/products/${product.id}`} title={product.title} />
        <CartButton variant="overlay" />
      </OverlayBar>
      <ProductGrid
        query={similarProducts}
        filterItem={({ id }) => id !== product.id}
        onRefresh={invalidateCatalog}
        onScroll={({ nativeEvent }) => setIsPastGallery(nativeEvent.contentOffset.y > frame.height / 2)}
        header={<ProductOverview product={product} selection={selection} />}
        empty={
          <Column hasPageMargin>
            <Text variant="secondary" color="textSecondary">
              Nothing else like it yet.
            </Text>
          </Column>
        }
      />
      <Sheet {...selection.sheetProps} title="Choose your size">
        <ItemRow
          imageUrl={product.thumbnailUrl}
          title={product.title}
          detail={product.brand}
          amountMinor={product.priceMinor}
        />
        <SizeSelector
          isHeadingHidden
          variants={product.variants}
          selectedId={selection.variant?.id}
          onSelect={selection.confirmVariant}
          onSelectSoldOut={selection.confirmVariant}
        />
      </Sheet>
    </Screen>
  );
}

function ProductOverview({ product, selection }: { product: Product; selection: SizeSelection }) {
  const navigation = useAppNavigation();
  const { variant, stockAlert, selectVariant } = selection;
  return (
    <Column gap="lg">
      <ProductGallery product={product} />
      <Column gap="md" hasPageMargin>
        <ProductHeading product={product} />
        {isDrop(product) && <DropNotice drop={product} />}
        <SizeSelector
          variants={product.variants}
          selectedId={variant?.id}
          onSelect={selectVariant}
          onSelectSoldOut={selectVariant}
        />
        <View>
          {stockAlert && (
            <AlertSwitch
              target={stockAlert}
              icon="bell-outline"
              title={variant ? `Tell me when ${variant.size} is back` : "Tell me when it's back"}
            />
          )}
          <AlertSwitch
            target={{ kind: 'price_drop', productId: product.id }}
            icon="tag-arrow-down-outline"
            title="Tell me if the price drops"
          />
          <ListRow
            icon="hanger"
            title="Add to an outfit"
            onPress={() => navigation.push('OutfitEditor', { items: [createProductItem(product)] })}
          />
        </View>
        <ProductFacts product={product} />
        <SectionHeader title="More like this" />
      </Column>
    </Column>
  );
}
