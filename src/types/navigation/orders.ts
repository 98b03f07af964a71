export type OrdersParamList = {
  Cart: undefined;
  Checkout: undefined;
  OrderConfirmation: { checkoutId: string };
  Orders: undefined;
  OrderDetail: { orderId: string };
  Return: { orderId: string };
  Earnings: { tab: 'commissions' | 'withdrawals' } | undefined;
  Withdrawal: undefined;
};
