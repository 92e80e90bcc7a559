export { SignInScreen as default } from '@/ui/onboarding/SignInScreen';
