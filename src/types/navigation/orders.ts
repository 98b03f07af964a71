export type OrdersParamList = {
  Cart: undefined;
  Orders: undefined;
  OrderDetail: { orderId: string };
  Earnings: undefined;
};
