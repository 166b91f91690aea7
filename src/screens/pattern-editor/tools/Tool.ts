import type { IconName } from '../../../components/Icon';

/** An editor command as a toolbar button or a menu tile. */
export type Tool = { label: string; icon: IconName; onPress: () => void };
