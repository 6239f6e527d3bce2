import { type ComponentProps, type ReactNode, useState } from 'react';
import { ConfirmSheet } from './ConfirmSheet';
import { DiscardSheet } from './DiscardSheet';
import { SheetLayer } from './Sheet';

export type SheetOptions = Omit<
  ComponentProps<typeof ConfirmSheet>,
  'onConfirm'
>;

interface Props extends SheetOptions {
  /** Something is typed, so closing asks first. */
  unsaved: boolean;
  /** A picker that takes the sheet's place for a moment. */
  instead?: ReactNode;
  onConfirm(): void;
}

/** A confirming sheet with fields, which asks before what was typed is lost. */
export function FormSheet({ unsaved, instead, onClose, ...sheet }: Props) {
  const [discarding, setDiscarding] = useState(false);
  const stay = () => setDiscarding(false);
  const close = () =>
    unsaved && !sheet.action?.pending ? setDiscarding(true) : onClose();

  return (
    <SheetLayer>
      {discarding ? (
        <DiscardSheet onConfirm={onClose} onClose={stay} />
      ) : (
        instead || <ConfirmSheet {...sheet} onClose={close} />
      )}
    </SheetLayer>
  );
}
