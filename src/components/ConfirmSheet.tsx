import type { ReactElement, ReactNode } from 'react';
import { Button, type ButtonProps } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import type { SheetController } from './useSheet';

interface ConfirmSheetProps {
  controller: SheetController;
  title: string;
  message: string;
  confirmButton: ButtonProps;
  cancelLabel: string;
  /** An illustration above the message. */
  children?: ReactNode;
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  const { controller, title, message, confirmButton, cancelLabel, children } = props;
  const footer = (
    <>
      <Button {...confirmButton} />
      <Button variant="plain" label={cancelLabel} onPress={controller.closeSheet} />
    </>
  );
  return (
    <Sheet controller={controller} title={title} footer={footer}>
      {children}
      <Text color="secondaryText" align="center">
        {message}
      </Text>
    </Sheet>
  );
}
