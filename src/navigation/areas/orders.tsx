import { CartScreen } from '@/screens/cart/CartScreen';
import { EarningsScreen } from '@/screens/earnings/EarningsScreen';
import { WithdrawalScreen } from '@/screens/earnings/WithdrawalScreen';
import { CheckoutScreen } from '@/screens/orders/CheckoutScreen';
import { OrderConfirmationScreen } from '@/screens/orders/OrderConfirmationScreen';
import { OrderDetailScreen } from '@/screens/orders/OrderDetailScreen';
import { OrdersScreen } from '@/screens/orders/OrdersScreen';
import { ReturnScreen } from '@/screens/orders/ReturnScreen';

import { RootStack } from '../RootStack';

export const ordersScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Cart" component={CartScreen} />
    <RootStack.Screen name="Checkout" component={CheckoutScreen} />
    <RootStack.Screen name="OrderConfirmation" component={OrderConfirmationScreen} />
    <RootStack.Screen name="Orders" component={OrdersScreen} />
    <RootStack.Screen name="OrderDetail" component={OrderDetailScreen} />
    <RootStack.Screen name="Return" component={ReturnScreen} />
    <RootStack.Screen name="Earnings" component={EarningsScreen} />
    <RootStack.Screen name="Withdrawal" component={WithdrawalScreen} />
  </RootStack.Group>
);
