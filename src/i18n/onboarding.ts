import { formatCount } from '@/i18n/format';

export const onboardingText = {
  headline: 'Know the price before you go.',
  tagline: 'Find your drink nearby, pay in the app and collect it when it suits you.',

  ageRequirement: (minAge: number, areaName: string) =>
    `You must be ${minAge} or older in ${areaName}.`,
  location: {
    title: 'Where are you?',
    message: 'Pegwise uses your location only to find your area and the stores near you.',
    useLocation: 'Use my location',
    chooseArea: 'Choose my area',
  },

  birthDate: {
    title: 'When were you born?',
    changeArea: 'Change area',
    day: 'Day',
    month: 'Month',
    year: 'Year',
    invalid: 'Enter a real date, with all four digits of the year.',
    confirm: (date: string, age: number) => ({
      title: `Born on ${date}?`,
      message: `That makes you ${age}. Check it now, because you can’t change it yourself later.`,
      confirmLabel: 'Yes, that’s right',
      cancelLabel: 'Change date',
    }),
  },

  ageBlock: {
    title: 'You’re not old enough yet',
    message: (minAge: number, areaName: string) =>
      `You must be ${minAge} or older to use Pegwise in ${areaName}.`,
    retry: (time: string) => `Entered the wrong date? You can try again from ${time}.`,
  },

  areas: {
    title: 'Choose your area',
    notLocated: 'We couldn’t tell where you are. Choose your area below.',
    locationBlocked: 'Location is off for Pegwise. Choose an area below, or turn it on.',
    expandingTitle: 'We’re expanding soon',
    expandingMessage: 'Pegwise isn’t in your area yet. Travelling, or got a gift? Choose an area.',
    requestCity: 'Ask for your city',
    activeAreas: (count: number) => `Available in ${formatCount(count, 'area')}`,
    minAge: (minAge: number) => `${minAge}+`,
    selected: 'Current',
    noneActive: 'No area is open right now',
  },

  signIn: {
    title: 'What’s your number?',
    message: 'We’ll text you a code to sign in or create your account.',
    phoneLabel: 'Mobile number',
    sendCode: 'Send code',
    codeTitle: 'Enter the code',
    codeMessage: (phone: string) => `We sent it by SMS to ${phone}.`,
    verify: 'Sign in',
  },
};
