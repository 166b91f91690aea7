import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import type { ButtonVariant } from '../../../components/buttonColors';
import { IconButton } from '../../../components/IconButton';
import type { TouchableProps } from '../../../components/Touchable';
import { useEditorDensity } from '../../module/useEditorDensity';
import type { Tool } from './Tool';

type Props = Tool & Pick<TouchableProps, 'role' | 'aria-checked'> & { variant?: ButtonVariant };

/** Shows its label only where the toolbar has room for it. */
export function ToolButton(props: Props): ReactNode {
  const ButtonComponent = useEditorDensity() === 'full' ? Button : IconButton;
  return <ButtonComponent shape="tool" {...props} />;
}
