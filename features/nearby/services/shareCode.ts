import * as z from 'zod';

const CODE_PREFIX = 'leafkeep-nearby-1';
/** Loopback, link-local and the three private ranges of RFC 1918. */
const LOCAL_ADDRESS_PATTERN = /^(127|169\.254|10|172\.(1[6-9]|2\d|3[01])|192\.168)\./;
const MAX_ADDRESS_COUNT = 12;

const localAddressSchema = z.ipv4().regex(LOCAL_ADDRESS_PATTERN);

const shareCodeSchema = z.object({
  addresses: z.array(localAddressSchema).min(1).max(MAX_ADDRESS_COUNT),
  port: z.coerce.number().int().min(1024).max(65_535),
  /** Unix milliseconds, by the sender's clock. */
  expiresAt: z.coerce.number().int(),
  token: z.uuid(),
  sha256: z.hex().length(64),
  key: z.hex().length(64),
});

export type ShareCode = z.infer<typeof shareCodeSchema>;

export function selectLocalAddresses(addresses: readonly string[]): string[] {
  return [...new Set(addresses)]
    .filter((address) => localAddressSchema.safeParse(address).success)
    .slice(0, MAX_ADDRESS_COUNT);
}

/** Upper case selects the alphanumeric mode of QR, which needs a third fewer modules. */
export function formatShareCode({ addresses, port, expiresAt, token, sha256, key }: ShareCode): string {
  return [CODE_PREFIX, addresses.join('+'), port, expiresAt, token, sha256, key].join('/').toUpperCase();
}

/** Returns null unless `text` is a share code in which every address is local. */
export function parseShareCode(text: string): ShareCode | null {
  const [prefix, addresses = '', port, expiresAt, token, sha256, key] = text
    .replace(/\s/g, '')
    .toLowerCase()
    .split('/');
  if (prefix !== CODE_PREFIX) return null;
  const fields = { addresses: addresses.split('+'), port, expiresAt, token, sha256, key };
  return shareCodeSchema.safeParse(fields).data ?? null;
}
