export { SignedOutNavigator as default } from '@/ui/onboarding/SignedOutNavigator';
