import type { ReactNode } from 'react';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';

export function SetupInstructions(): ReactNode {
  return (
    <RowGroup title="On the C64">
      <ListRow
        icon="menu-outline"
        title="Open its network settings"
        subtitle="Network Services & Timezone on a Commodore 64 Ultimate, Network Settings on an Ultimate 64"
      />
      <ListRow
        icon="folder-open-outline"
        title="Enable FTP File Service"
        subtitle="To browse, upload and download"
      />
      <ListRow
        icon="flash-outline"
        title="Enable Web Remote Control Service"
        subtitle="To play, run and mount"
      />
      <ListRow
        icon="wifi-outline"
        title="Join the same network"
        subtitle="Its Ethernet or Wi-Fi settings show the IP address to enter here"
      />
    </RowGroup>
  );
}
