import CRC32 from 'crc-32';

/** A release that changes a stored shape increments this and migrates here. */
const FORMAT_VERSION = 1;

function createHeader(json: string): string {
  return `v${FORMAT_VERSION}:${CRC32.str(json)}`;
}

/** A stored value is a line with the format version and a CRC-32, then JSON. */
export function encodeStoredValue(value: unknown): string {
  const json = JSON.stringify(value);
  return `${createHeader(json)}\n${json}`;
}

/** Returns undefined for a missing or corrupted value, which is fetched again. */
export function decodeStoredValue<Value>(
  stored: string | null,
): Value | undefined {
  const [header, json] = (stored ?? '').split('\n');
  return json && header === createHeader(json) ? JSON.parse(json) : undefined;
}
