import { AddGarmentScreen } from '@/screens/wardrobe/AddGarmentScreen';
import { CalendarScreen } from '@/screens/wardrobe/CalendarScreen';
import { GarmentDetailScreen } from '@/screens/wardrobe/GarmentDetailScreen';
import { OutfitEditorScreen } from '@/screens/wardrobe/OutfitEditorScreen';
import { OutfitsScreen } from '@/screens/wardrobe/OutfitsScreen';
import { PlanDetailScreen } from '@/screens/wardrobe/PlanDetailScreen';
import { PlanEditorScreen } from '@/screens/wardrobe/PlanEditorScreen';
import { ReviewGarmentsScreen } from '@/screens/wardrobe/ReviewGarmentsScreen';
import { ScanBarcodeScreen } from '@/screens/wardrobe/ScanBarcodeScreen';

import { RootStack } from '../RootStack';

export const wardrobeScreens = (
  <RootStack.Group>
    <RootStack.Screen name="AddGarment" component={AddGarmentScreen} />
    <RootStack.Screen name="ReviewGarments" component={ReviewGarmentsScreen} />
    <RootStack.Screen name="ScanBarcode" component={ScanBarcodeScreen} />
    <RootStack.Screen name="GarmentDetail" component={GarmentDetailScreen} />
    <RootStack.Screen name="Outfits" component={OutfitsScreen} />
    <RootStack.Screen name="OutfitEditor" component={OutfitEditorScreen} />
    <RootStack.Screen name="Calendar" component={CalendarScreen} />
    <RootStack.Screen name="PlanDetail" component={PlanDetailScreen} />
    <RootStack.Screen name="PlanEditor" component={PlanEditorScreen} />
  </RootStack.Group>
);
