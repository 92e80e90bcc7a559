export const tabText = {
  home: 'Home',
  orders: 'Orders',
  scanPay: 'Scan & Pay',
  wallet: 'Wallet',
  gifts: 'Gifts',
  newCount: (count: number) => `${count} new`,
};
