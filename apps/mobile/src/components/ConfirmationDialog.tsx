import type { ReactElement } from 'react';

import {
  DialogButtons,
  type DialogButtonsProps,
  DialogFrame,
  type DialogProps,
} from './DialogFrame';

export function ConfirmationDialog({
  isOpen,
  title,
  message,
  ...buttonProps
}: DialogProps & DialogButtonsProps): ReactElement {
  return (
    <DialogFrame isOpen={isOpen} title={title} message={message} onCancel={buttonProps.onCancel}>
      <DialogButtons {...buttonProps} />
    </DialogFrame>
  );
}
