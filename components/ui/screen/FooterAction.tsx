import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '../Button';
import { Text } from '../Text';

/** A screen's main button, with a `note` beneath it such as the limit that disables it. */
export function FooterAction({ note, ...buttonProps }: ButtonProps & { note: string | false }): ReactNode {
  return (
    <>
      <Button {...buttonProps} />
      {note ? (
        <Text variant="caption" color="textMuted" align="center">
          {note}
        </Text>
      ) : null}
    </>
  );
}
