import { StyleSheet } from 'react-native';

import type { Garment, GarmentSource } from '@/api/generated/api.schemas';
import {
  Badge,
  Button,
  Column,
  FormScreen,
  IconButton,
  type IconName,
  Row,
  SectionHeader,
  Text,
} from '@/components/common';
import { SaveButton } from '@/components/folders/SaveButton';
import { DetailSkeleton } from '@/components/wardrobe/DetailSkeleton';
import { GarmentForm } from '@/components/wardrobe/GarmentForm';
import { GarmentPreview } from '@/components/wardrobe/GarmentPreview';
import { RecordScreen } from '@/components/wardrobe/RecordScreen';
import { RelatedOutfits } from '@/components/wardrobe/RelatedOutfits';
import { StatRow } from '@/components/wardrobe/StatRow';
import { useStartTryOn } from '@/hooks/tryon/useStartTryOn';
import { useGarments } from '@/hooks/wardrobe/queries';
import { useGarmentEditor } from '@/hooks/wardrobe/useGarmentEditor';
import type { RootScreenProps } from '@/types/navigation';
import { formatDate, formatShortDate } from '@/utils/dates';
import { formatCount, formatMoney } from '@/utils/format';
import { canTryOn } from '@/utils/tryOnSlots';
import { getCostPerWear } from '@/utils/wardrobe/garments';

const SOURCE_BADGES: Record<GarmentSource, { label: string; icon: IconName }> = {
  photo: { label: 'From a photo', icon: 'camera-outline' },
  barcode: { label: 'From a barcode', icon: 'barcode' },
  purchase: { label: 'Bought on Twirl', icon: 'shopping-outline' },
};

export function GarmentDetailScreen({ route }: RootScreenProps<'GarmentDetail'>) {
  return (
    <RecordScreen query={useGarments()} id={route.params.garmentId} noun="piece" skeleton={<DetailSkeleton />}>
      {(garment) => <GarmentDetail garment={garment} />}
    </RecordScreen>
  );
}

function GarmentDetail({ garment }: { garment: Garment }) {
  const { id, title, category, lastWornAt } = garment;
  const editor = useGarmentEditor(garment);
  const startTryOn = useStartTryOn();
  const costPerWear = getCostPerWear(garment);
  return (
    <FormScreen
      title={title}
      actions={
        <>
          <SaveButton refType="garment" refId={id} />
          <IconButton icon="trash-can-outline" accessibilityLabel="Delete piece" onPress={editor.deleteGarment} />
        </>
      }
      footer={
        <Row gap="sm">
          {canTryOn(category) && (
            <Button
              label="Try on"
              icon="auto-fix"
              variant={editor.isDirty ? 'secondary' : 'primary'}
              onPress={() => startTryOn([{ source: 'garment', id, category, title, imageUrl: garment.thumbnailUrl }])}
              style={styles.action}
            />
          )}
          <Button
            label="Save"
            variant={editor.isDirty ? 'primary' : 'secondary'}
            disabled={!editor.isDirty}
            onPress={editor.saveEdits}
            style={styles.action}
          />
        </Row>
      }
    >
      <Column gap="sm">
        <GarmentPreview
          imageUrl={garment.photoUrl}
          fallbackUrl={garment.thumbnailUrl}
          isDetecting={garment.isDetecting}
          onReplace={editor.replacePhoto}
        />
        <StatRow
          stats={[
            { label: 'Times worn', value: formatCount(garment.wearCount) },
            { label: 'Last worn', value: lastWornAt ? formatShortDate(lastWornAt) : 'Not yet' },
            { label: 'Cost per wear', value: costPerWear === null ? '–' : formatMoney(costPerWear) },
          ]}
        />
        <RelatedOutfits garmentId={id} />
        <Column>
          <SectionHeader title="Details" />
          <GarmentForm values={editor.values} errors={editor.errors} onChange={editor.editValues} />
        </Column>
      </Column>
      <Row gap="sm" wrap>
        <Badge {...SOURCE_BADGES[garment.source]} />
        <Text variant="caption" color="textSecondary">
          Added {formatDate(garment.createdAt)}
        </Text>
      </Row>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1 },
});
