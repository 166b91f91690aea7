import { type ReactNode, useState } from 'react';
import type { TextInputProps } from 'react-native';

import { TextField } from '../TextField';
import { Dialog, type DialogProps } from './Dialog';

type Props = Omit<DialogProps, 'buttons' | 'children'> & {
  fieldLabel: string;
  initialText?: string;
  maxLength?: number;
  inputMode?: TextInputProps['inputMode'];
  submitLabel: string;
  /** Returns the message for invalid text, which keeps the dialog open. */
  validateText?: (text: string) => string | undefined;
  /** Receives the trimmed text, after `onClose`. */
  onSubmit: (text: string) => void;
};

export function PromptDialog({
  fieldLabel,
  initialText = '',
  maxLength,
  inputMode,
  submitLabel,
  validateText,
  onSubmit,
  ...dialogProps
}: Props): ReactNode {
  const [text, setText] = useState(initialText);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const error = validateText?.(text.trim());

  function submitText(): void {
    setHasSubmitted(true);
    if (error !== undefined) return;
    dialogProps.onClose();
    onSubmit(text.trim());
  }

  return (
    <Dialog
      buttons={[
        { label: 'Cancel', onPress: dialogProps.onClose },
        { label: submitLabel, variant: 'primary', onPress: submitText },
      ]}
      {...dialogProps}
    >
      <TextField
        label={fieldLabel}
        // The field is uncontrolled because props reach a portal one render late.
        defaultValue={initialText}
        maxLength={maxLength}
        hint={maxLength === undefined ? undefined : `${text.length} of ${maxLength} characters`}
        error={hasSubmitted ? error : undefined}
        inputMode={inputMode}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
    </Dialog>
  );
}
