/** Breaks `text` at spaces into lines of at most `maxLength` characters. A longer word is split. */
export function wrapText(text: string, maxLength: number): string[] {
  const linePattern = new RegExp(`\\S.{0,${maxLength - 1}}(?=\\s|$)|\\S{${maxLength}}`, 'g');
  return text.trim().replace(/\s+/g, ' ').match(linePattern) ?? [];
}
