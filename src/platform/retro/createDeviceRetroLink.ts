import TcpSockets from 'react-native-tcp-socket';

import type { RetroLink } from '../../services/retro/RetroLink';
import type { TcpSocket } from '../../services/retro/TcpSocket';
import { UltimateLink } from '../../services/retro/UltimateLink';

/** Without `connectTimeout`, two dead hosts would block both of Android's socket threads. */
function createSocket(host: string, port: number, connectTimeout: number): TcpSocket {
  return new TcpSockets.Socket().connect({ host, port, connectTimeout });
}

export function createDeviceRetroLink(): RetroLink {
  return new UltimateLink({ createSocket });
}
