export type Address = {
  host: string;
  /** Null when the text names no FTP port. */
  ftpPort: number | null;
};

const MAX_PORT = 65_535;
const MAX_HOST_LENGTH = 253;
const MAX_IPV4_OCTET = 255;
const ADDRESS = /^(?:(ftp|https?):\/\/)?([\w.-]+?)\.?(?::(\d+))?(?:\/.*)?$/;

/** Returns null unless `text` is an integer in 1..65535. */
export function parsePort(text: string): number | null {
  const port = /^\s*\d+\s*$/.test(text) ? Number(text) : 0;
  return port >= 1 && port <= MAX_PORT ? port : null;
}

/** Parses a host name or IPv4 address as typed or pasted. Returns null for anything else. */
export function parseAddress(text: string): Address | null {
  const match = ADDRESS.exec(text.replace(/\s/g, '').toLowerCase());
  if (!match) return null;
  const [, scheme = 'ftp', hostText, portText] = match;
  const host = parseHost(hostText);
  if (host === null) return null;
  // The port in the URL of the device's web page is not its FTP port.
  if (portText === undefined || scheme !== 'ftp') return { host, ftpPort: null };
  const ftpPort = parsePort(portText);
  return ftpPort === null ? null : { host, ftpPort };
}

function parseHost(text: string): string | null {
  const labels = text.split('.');
  if (text.length > MAX_HOST_LENGTH || labels.includes('')) return null;
  if (!/^[\d.]+$/.test(text)) return text;
  // Conversion drops leading zeros, which a resolver would read as octal.
  const octets = labels.map(Number);
  const isIpv4Address = octets.length === 4 && octets.every((octet) => octet <= MAX_IPV4_OCTET);
  return isIpv4Address ? octets.join('.') : null;
}
