import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createURL, getInitialURL } from 'expo-linking';

import { getIsOnboarded } from '@/hooks/auth/useIsOnboarded';
import { PAYMENT_RETURN_PATH } from '@/hooks/orders/useCheckout';
import { getServices } from '@/services/registry';
import { usePendingLinkStore } from '@/stores/pendingLinkStore';
import type { RootStackParamList } from '@/types/navigation';

type Options = LinkingOptions<RootStackParamList>;

// Parameters become segments of API paths, so they must not be able to hold a slash or be "..".
const ID = '([0-9a-f-]+)';
const HANDLE = '([A-Za-z0-9_][A-Za-z0-9_.]+)';

const CONFIG: Options['config'] = {
  initialRouteName: 'Tabs',
  screens: {
    AlertsInbox: 'alerts',
    Cart: 'cart',
    DataExport: 'my-data',
    Drops: 'drops',
    Earnings: 'earnings',
    FolderDetail: `folders/:folderId${ID}`,
    Folders: 'folders',
    FollowRequests: 'follow-requests',
    Invite: `invites/:inviteCode${ID}`,
    LookDetail: `looks/:lookId${ID}`,
    OrderDetail: `orders/:orderId${ID}`,
    Orders: 'orders',
    Product: `products/:productId${ID}`,
    Search: 'search',
    Settings: 'settings',
    UserProfile: `users/:handle${HANDLE}`,
  },
};

/** Returns the navigation state of a link. Before onboarding is complete, it stores the link for later instead. */
function resolveLink(linkPath: string) {
  const path = linkPath.replace(/^\/?(share\/)?/, '/').replace(/[?#].*/, '');
  const state = getStateFromPath(path, CONFIG);
  if (!state || getIsOnboarded()) return state;
  usePendingLinkStore.setState({ path });
  return undefined;
}

/** Replaces React Navigation's default, which drops the link when a cold start takes over 150 ms to report it. */
async function getLaunchUrl() {
  const url = await getInitialURL();
  // The system can end the app while the shopper is on the payment page or in their bank's app.
  return url?.startsWith(createURL(PAYMENT_RETURN_PATH)) ? createURL('orders') : url;
}

export function createLinkingOptions(): Options {
  return {
    prefixes: ['twirl://', createURL('/'), getServices().apiUrl],
    config: CONFIG,
    getInitialURL: getLaunchUrl,
    getStateFromPath: resolveLink,
  };
}
