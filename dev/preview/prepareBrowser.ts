import { TextInput } from 'react-native';

/** Removes the differences between react-native-web and a phone that the app would run into. */
export function prepareBrowser(): void {
  // BottomSheetTextInput calls this on blur, and react-native-web lacks it.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

  const style = document.createElement('style');
  style.textContent = `
    input, textarea { outline: none }
    * { scrollbar-width: none }
    div:has(+ input[role='switch']) { background-color: #fff !important }
  `;
  document.head.append(style);
}
