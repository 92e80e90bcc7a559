export { ConsoleTabs as default } from '@/ui/shell/ConsoleNavigator';
