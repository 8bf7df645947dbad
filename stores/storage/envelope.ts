import CRC32 from 'crc-32';

const FORMAT = 1;

const header = (json: string): string =>
  `${FORMAT}:${(CRC32.str(json) >>> 0).toString(16).padStart(8, '0')}:`;
const HEADER_LENGTH = header('').length;

/** A stored value is `format:checksum:json`. The checksum finds damage without loading the schemas at start. */
export function seal(value: unknown): string {
  const json = JSON.stringify(value);
  return header(json) + json;
}

/** Undefined for a text that is damaged, or is in a format that this release does not know. */
export function unseal(text: string): unknown {
  const json = text.slice(HEADER_LENGTH);
  return json && text.startsWith(header(json)) ? JSON.parse(json) : undefined;
}
