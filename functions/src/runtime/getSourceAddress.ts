import ipaddr from 'ipaddr.js';
import type { IncomingHttpHeaders } from 'node:http';

/**
 * Returns the last entry of X-Forwarded-For, which Google's front end appends. Earlier entries are the
 * caller's own claim. An IPv6 address is reduced to its /64 prefix, because one host controls all of it.
 */
export function getSourceAddress(headers: IncomingHttpHeaders): string | null {
  const lastEntry = String(headers['x-forwarded-for'] ?? '')
    .replace(/^.*,/, '')
    .trim();
  if (!ipaddr.isValid(lastEntry)) {
    return null;
  }
  const address = ipaddr.process(lastEntry);
  return address instanceof ipaddr.IPv6
    ? new ipaddr.IPv6(address.parts.fill(0, 4)).toString()
    : address.toString();
}
