/** Change this notice whenever the app or the server collects, keeps or shares something new. */
export const privacyText = {
  title: 'Privacy notice',
  heading: 'What we know about you',
  summary: 'We use your details only to run Pegwise. The app has no ads and no ad tracking.',
  sections: {
    account: {
      title: 'Your account',
      text: 'We keep your mobile number to sign you in, your date of birth to check the legal age, and your name if you give it. We also keep your saved drinks and stores, your spending limit and any break. If a sign-up is refused for age, that number is blocked for 24 hours.',
    },
    payments: {
      title: 'Orders and payments',
      text: 'We keep your orders, gifts and wallet transactions. A store sees what you bought and paid there, not your name or number. You enter card or UPI details on the payment provider’s page, never in Pegwise.',
    },
    location: {
      title: 'Location',
      text: 'If you allow it, your location is sent to us while you use the app, to find your area and the distance to stores. We don’t store it; only this phone keeps the last one. We use your internet address to guess your city when there’s no location, and to limit repeated requests.',
    },
    contacts: {
      title: 'Contacts and gifts',
      text: 'Your contacts stay on your phone. When you send a gift, we keep that one person’s name and number and your message, and we text them your name.',
    },
    photos: {
      title: 'Camera, photos and support',
      text: 'QR codes are read on your phone. We keep the support messages, photos and feedback that you send, for our operations team to read. Hidden details in a photo, such as where it was taken, are removed.',
    },
    sms: {
      title: 'SMS',
      text: 'Our SMS provider gets your number and the text of each message that we send you. The app can read the one-time code from our own message, and none of your other messages.',
    },
    maps: {
      title: 'Maps',
      text: 'Mapbox draws the map, so it gets your internet address, the part of the map that you look at, and an identifier that counts map users. It gets your phone’s location and map usage only if you turn on “Share map usage” in Account.',
    },
    crashReports: {
      title: 'Crash reports',
      text: 'When the app fails, Google’s Firebase Crashlytics gets the error, your account’s ID, an installation ID and technical details such as your phone’s model. It doesn’t get your name or number.',
    },
    deletion: {
      title: 'Signing out and leaving',
      text: 'Signing out removes your account’s data from this phone. Deleting your account erases your details, messages and photos. Payment records stay without your name or number. This month’s top-up total, your spending limit and any break stay under a scrambled form of your number until they end.',
    },
  },
  askQuestion: 'Ask about your data',
};
