/** `address` is IPv4 in dotted decimal. */
export type Endpoint = Readonly<{ address: string; port: number }>;

export type NetworkInterface = Readonly<{ address: string; prefixLength: number }>;

export const MULTICAST_ENDPOINT: Endpoint = { address: '224.76.78.75', port: 20808 };

export function parseOctets(address: string): number[] {
  return address.split('.').map(Number);
}

export function isLoopbackAddress(address: string): boolean {
  return address.startsWith('127.');
}

export function isInSubnet(address: string, subnet: NetworkInterface): boolean {
  return getPrefix(address, subnet.prefixLength) === getPrefix(subnet.address, subnet.prefixLength);
}

function getPrefix(address: string, prefixLength: number): number {
  const value = parseOctets(address).reduce((sum, octet) => sum * 256 + octet, 0);
  return Math.floor(value / 2 ** (32 - prefixLength));
}

/** Returns another host address in the /30 of `address`, and thus in any wider subnet. */
export function getNeighborAddress(address: string): string {
  const octets = parseOctets(address);
  const hostBits = octets[3] % 4;
  octets[3] += (hostBits === 1 ? 2 : 1) - hostBits;
  return octets.join('.');
}
