export const ticketConversationText = {
  you: 'You',
  authors: { customer: 'Customer', support: 'Pegwise support' },
  photo: (number: number, count: number) => `Photo ${number} of ${count}`,
  photoFailed: 'This photo didn’t load.',
  previousPhoto: 'Previous photo',
  nextPhoto: 'Next photo',
};
