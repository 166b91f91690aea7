// HTTP runs on a raw socket because fetch would need an app-wide cleartext exception on Android,
// and would decode the device's code page 437 names as UTF-8.

import { decodeCp437, encodeCp437 } from './cp437';
import { RetroError } from './RetroError';
import { getReplyTimeoutMs, TcpConnection } from './TcpConnection';
import type { Endpoint } from './TcpSocket';

const MAX_RESPONSE_SIZE = 64 * 1024;
const HEADER_TERMINATOR = '\r\n\r\n';

export type HttpRequest = {
  method: 'GET' | 'PUT' | 'POST';
  /** The percent-encoded path and query. */
  target: string;
  /** Values must be printable code page 437 text. */
  headers: Record<string, string>;
  body: Uint8Array;
};

export type HttpResponse = { statusCode: number; body: string };

/** Sends one request on its own connection, since the device has no keep-alive. */
export async function sendHttpRequest(
  endpoint: Endpoint,
  request: HttpRequest,
): Promise<HttpResponse> {
  const connection = await TcpConnection.open(endpoint);
  try {
    await connection.writeBytes(encodeCp437(formatRequestHead(endpoint.host, request)));
    await connection.writeBytes(request.body);
    return await readResponse(connection, getReplyTimeoutMs(endpoint, request.body.length));
  } finally {
    connection.close();
  }
}

function formatRequestHead(host: string, { method, target, headers, body }: HttpRequest): string {
  const allHeaders = { Host: host, ...headers, 'Content-Length': body.length, Connection: 'close' };
  const headerLines = Object.entries(allHeaders).map(([name, value]) => `${name}: ${value}`);
  return [`${method} ${target} HTTP/1.1`, ...headerLines].join('\r\n') + HEADER_TERMINATOR;
}

async function readResponse(connection: TcpConnection, timeoutMs: number): Promise<HttpResponse> {
  let input = '';
  while (input.length <= MAX_RESPONSE_SIZE) {
    const chunk = await connection.readChunk(timeoutMs);
    if (chunk) input += decodeCp437(chunk);
    const response = parseResponse(input, chunk === null);
    if (response) return response;
    if (!chunk) throw new RetroError('connection-lost', 'HTTP response is incomplete');
  }
  throw new RetroError('invalid-reply', `HTTP response must be at most ${MAX_RESPONSE_SIZE} bytes`);
}

/** Returns null while the response is incomplete. */
function parseResponse(input: string, hasInputEnded: boolean): HttpResponse | null {
  const headLength = input.indexOf(HEADER_TERMINATOR);
  if (headLength < 0) return null;
  const head = input.slice(0, headLength);
  const body = input.slice(headLength + HEADER_TERMINATOR.length);
  const statusCode = /^HTTP\/1\.\d (\d{3})/.exec(head)?.[1];
  if (!statusCode) throw new RetroError('invalid-reply', 'HTTP response must have a status line');
  const contentLength = /^content-length: *(\d+)/im.exec(head)?.[1];
  const isComplete = contentLength ? body.length >= Number(contentLength) : hasInputEnded;
  return isComplete ? { statusCode: Number(statusCode), body } : null;
}
