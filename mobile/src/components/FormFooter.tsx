import type { ComponentProps, ReactNode } from 'react';
import { Button } from './Button';
import { ErrorCallout } from './ErrorCallout';
import { Footer } from './Footer';

type Props = ComponentProps<typeof ErrorCallout> &
  ComponentProps<typeof Button> & { children?: ReactNode };

/** A form's main button, under the reason that its last try failed. */
export function FormFooter({ error, children, ...button }: Props) {
  return (
    <Footer>
      <ErrorCallout error={error} />
      {children}
      <Button {...button} main />
    </Footer>
  );
}
