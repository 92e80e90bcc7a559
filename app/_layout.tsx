export { RootNavigator as default } from '@/ui/shell/RootNavigator';
