import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { HorizontalStack } from '../../components/HorizontalStack';
import { RowGroup } from '../../components/RowGroup';
import { useAppStore, useServices } from '../../hooks/useAppStore';
import { LOWER_ROW_CODES, UPPER_ROW_CODES } from '../../store/keyboard/noteKeys';
import { createStyleHook } from '../../theme/createStyleHook';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { NoteKeyMap } from './NoteKeyMap';
import { getShortcutGroups, type ShortcutRow } from './shortcutRows';

/** The keys of the layout that is chosen in Settings. */
export function ShortcutReference(): ReactNode {
  const styles = useStyles();
  const { system } = useServices();
  const layout = useAppStore('settings', (settings) => settings.keyboardLayout);
  return (
    <>
      <RowGroup title="Notes">
        <View style={styles.notes}>
          <HorizontalStack>
            <NoteKeyMap title="Lower octave" codes={LOWER_ROW_CODES} />
            <NoteKeyMap title="Upper octave" codes={UPPER_ROW_CODES} />
          </HorizontalStack>
          <AppText variant="caption" color="textMuted">
            While Record is on, type sample numbers with 0–9, and effects with 0–9 and A–F. These
            are the shortcuts of the {layout === 'tablet' ? 'Tablet' : 'ProTracker'} layout, which
            you can change in Settings.
          </AppText>
        </View>
      </RowGroup>
      {getShortcutGroups(layout, system.platform).map(({ title, rows }) => (
        <RowGroup key={title} title={title}>
          {rows.map((row) => (
            <ShortcutRowView key={row.label} {...row} />
          ))}
        </RowGroup>
      ))}
    </>
  );
}

function ShortcutRowView({ label, alternatives }: ShortcutRow): ReactNode {
  const styles = useStyles();
  return (
    <HorizontalStack accessible style={styles.row}>
      <AppText style={styles.column}>{label}</AppText>
      <View style={styles.column}>
        {alternatives.map((keyLabels) => (
          <HorizontalStack key={keyLabels[0]} gap={SPACING.xs} style={styles.keys}>
            {keyLabels.map((keyLabel) => (
              <View key={keyLabel} style={styles.keyCap}>
                <AppText variant="monoCaption">{keyLabel}</AppText>
              </View>
            ))}
          </HorizontalStack>
        ))}
      </View>
    </HorizontalStack>
  );
}

const useStyles = createStyleHook((palette) => ({
  notes: { gap: SPACING.md, padding: SPACING.md },
  row: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  column: { flex: 1, gap: SPACING.xs },
  keys: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  keyCap: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: SPACING.sm,
    backgroundColor: palette.surfaceRaised,
  },
}));
