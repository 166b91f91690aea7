import { formatTwoDigits } from '../../core/common/formatting';
import { findPatternPositions } from '../../core/editing/orders';

const MAX_LISTED_POSITION_COUNT = 6;

/** Names the other positions that an edit of the pattern at `position` also changes. */
export function describePatternUse(orders: readonly number[], position: number): string {
  const otherPositions = findPatternPositions(orders, orders[position]).filter(
    (other) => other !== position,
  );
  const count = otherPositions.length;
  if (count === 0) return 'Plays only here';
  if (count > MAX_LISTED_POSITION_COUNT) return `Also plays at ${count} other positions`;
  const numbers = otherPositions.map(formatTwoDigits).join(', ');
  return `Also plays at ${count === 1 ? 'position' : 'positions'} ${numbers}`;
}
