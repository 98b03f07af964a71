import { BlockedAccountsScreen } from '@/screens/trust/BlockedAccountsScreen';
import { DataExportScreen } from '@/screens/trust/DataExportScreen';
import { DeleteAccountScreen } from '@/screens/trust/DeleteAccountScreen';

import { RootStack } from '../RootStack';

export const trustScreens = (
  <RootStack.Group>
    <RootStack.Screen name="BlockedAccounts" component={BlockedAccountsScreen} />
    <RootStack.Screen name="DataExport" component={DataExportScreen} />
    <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </RootStack.Group>
);
