import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { useAppStore } from '../../hooks/useAppStore';
import { ROUTE_REFUSALS } from './hardwareMessages';

/** Says why the current audio output cannot be used, if so. */
export function RouteWarning(): ReactNode {
  const refusal = useAppStore('hardware', (state) => ROUTE_REFUSALS[state.outputRoute]);
  if (!refusal) return null;
  return (
    <AppText variant="caption" color="warning">
      {refusal}
    </AppText>
  );
}
