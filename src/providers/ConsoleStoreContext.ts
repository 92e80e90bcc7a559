import { createContext, use } from 'react';

/** A tab does not inherit the route parameters of its navigator, so the layout provides the id. */
export const ConsoleStoreContext = createContext<string | null>(null);

export function useConsoleStoreId(): string {
  const storeId = use(ConsoleStoreContext);
  if (!storeId) throw new Error('useConsoleStoreId was called outside ConsoleNavigator.');
  return storeId;
}
