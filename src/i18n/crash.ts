export const crashText = {
  title: 'Something went wrong',
  message: 'Pegwise ran into a problem. Your wallet, orders and gifts are safe.',
  restart: 'Restart Pegwise',
  repeatedHint: 'If this keeps happening, free up some space on your phone or update the app.',
};
