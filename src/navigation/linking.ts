import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParamList } from '@/types/navigation';

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['twirl://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Cart: 'cart',
      Orders: 'orders',
      OrderDetail: 'orders/:orderId',
      Earnings: 'earnings',
    },
  },
};
