import { File } from 'expo-file-system';

import type { LocalFile } from '@/services/adapters';

/**
 * Expo's fetch uploads a File by reading its bytes, and refuses React Native's `{uri}` form parts.
 * The part's file name is that of `uri`, whatever name is passed to FormData.append.
 */
export function createLocalFile(uri: string, displayName?: string): LocalFile {
  const file = new File(uri);
  return { uri, name: displayName ?? file.name, sizeBytes: file.size, blob: file };
}
