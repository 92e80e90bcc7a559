export { AdminNavigator as default } from '@/ui/admin/AdminNavigator';

/** A screen that a link opens gets the tabs underneath it. */
export const unstable_settings = { anchor: '(tabs)' };
