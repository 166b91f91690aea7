import { Fragment, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import type { SheetAction } from '../../components/overlays/ActionSheet';
import { StateMessage } from '../../components/StateMessage';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { describeLength } from './describeSample';
import type { OpenSheet } from './sheets/SampleSheetName';
import { useSourceActions } from './useSourceActions';

const MAX_CARD_WIDTH = 400;
const MIN_CARD_MARGIN = 28;

export function EmptySlot({ onOpenSheet }: { onOpenSheet: OpenSheet }): ReactNode {
  const cardWidth = Math.min(useWindowDimensions().width - 2 * MIN_CARD_MARGIN, MAX_CARD_WIDTH);
  const clipboard = useAppStore('sampleEditor', (state) => state.clipboard);
  const { pasteClipboard } = useActions('sampleEditor');
  const pasteActions: SheetAction[] = clipboard
    ? [
        {
          label: 'Paste copied sample',
          icon: 'copy-outline',
          description: describeLength(clipboard.length),
          onPress: pasteClipboard,
        },
      ]
    : [];
  const actions = [...pasteActions, ...useSourceActions(onOpenSheet)];

  return (
    <StateMessage
      icon="pulse"
      title="This slot is empty"
      message="Give it a sound, then play it on the piano."
    >
      <Card style={{ width: cardWidth }}>
        {actions.map(({ label, icon, description, onPress }, index) => (
          <Fragment key={label}>
            {index > 0 && <Divider />}
            <ListRow icon={icon} title={label} subtitle={description} onPress={onPress} />
          </Fragment>
        ))}
      </Card>
    </StateMessage>
  );
}
