import TcpSockets from 'react-native-tcp-socket';

import type { RetroLink } from '../../services/retro/RetroLink';
import type { TcpSocket } from '../../services/retro/TcpSocket';
import { UltimateLink } from '../../services/retro/UltimateLink';

/** Lets the timeout of `TcpConnection` fire first, since the native error has no code. */
const CONNECT_TIMEOUT_MARGIN_MS = 1000;

/** Without `connectTimeout`, two dead hosts would block both of Android's socket threads. */
function createSocket(host: string, port: number, timeoutMs: number): TcpSocket {
  const connectTimeout = timeoutMs + CONNECT_TIMEOUT_MARGIN_MS;
  return new TcpSockets.Socket().connect({ host, port, connectTimeout });
}

export function createDeviceRetroLink(): RetroLink {
  return new UltimateLink({ createSocket });
}
