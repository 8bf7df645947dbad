/** A name as it is stored: composed, with single spaces and none at either end. */
export function tidy(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u200B\u2060]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** What two texts share when they differ only in spacing, letter case or accents. */
export function fold(text: string): string {
  return tidy(text)
    .toUpperCase()
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '');
}
