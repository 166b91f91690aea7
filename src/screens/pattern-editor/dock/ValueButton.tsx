import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';

/** A toolbar button whose width does not depend on the value in its label. */
export function ValueButton(props: ComponentProps<typeof Button>): ReactNode {
  return <Button shape="tool" style={styles.button} {...props} />;
}

const styles = StyleSheet.create({ button: { width: 62, flexShrink: 1, paddingHorizontal: 0 } });
