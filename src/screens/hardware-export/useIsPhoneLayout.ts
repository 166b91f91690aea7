import { useLayout } from '../../hooks/useLayout';

/** True where the options move into a sheet and the lists scroll with their header. */
export function useIsPhoneLayout(): boolean {
  const { isNarrow, isShort } = useLayout();
  return isNarrow || isShort;
}
