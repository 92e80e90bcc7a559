export const consoleText = {
  tabs: {
    handover: 'Counter',
    stock: 'Stock',
    scan: 'Scan',
    earnings: 'Earnings',
    settings: 'Store',
  },
  account: 'Account',
  admin: 'Admin',
  backToAdmin: 'Back to admin',
};
