import { z } from 'zod';

const ADDRESS_PATTERN = /^([a-z\d](?:[\w.-]{0,251}[a-z\d])?)(?::(\d{1,5}))?$/;
const MAX_PORT = 65_535;

/** Removes what a pasted URL, a full-width keyboard or a recorder's display adds to an address. */
function normalizeAddress(text: string): string {
  const address = text
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .replace(/^http:\/\//, '')
    .replace(/[/?#].*$/, '');
  // A URL parser would read the zero-padded "192.168.004.010" as octal.
  return /^[\d.:]+$/.test(address) ? address.replace(/\b0+(?=\d)/g, '') : address;
}

function isValidAddress(address: string): boolean {
  const [, host, port = '80'] = ADDRESS_PATTERN.exec(address) ?? [];
  if (host === undefined || Number(port) < 1 || Number(port) > MAX_PORT) {
    return false;
  }
  return /[a-z]/.test(host) || z.ipv4().safeParse(host).success;
}

/** Parses a typed address into `host` or `host:port`. */
export const deviceAddressSchema = z
  .string()
  .transform(normalizeAddress)
  .refine(isValidAddress, 'Enter an address like 192.168.4.1 or recorder.local:8080.');
