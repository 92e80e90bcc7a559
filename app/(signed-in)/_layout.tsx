export { SignedInNavigator as default } from '@/ui/shell/SignedInNavigator';

/** A screen that a link opens gets the tabs underneath it. */
export const unstable_settings = { anchor: '(tabs)' };
