import type { Makeup } from '@hoopbell/domain';
import { useState } from 'react';
import { Button } from '../../components';
import { useText } from '../../i18n';
import { makeupsText } from '../../i18n/makeups';
import { DeclineSheet, type Declining } from './DeclineSheet';

export function DeclineButton({
  kind,
  makeup,
}: {
  kind: Declining;
  makeup: Makeup;
}) {
  const t = useText(makeupsText);
  const [open, setOpen] = useState(false);
  // The sheet keeps the request that it opened on, though the card follows a change of slot.
  const [shown, setShown] = useState(makeup);
  return (
    <>
      <Button
        kind="secondary"
        small={kind === 'another'}
        flex={kind === 'decline' ? 1 : undefined}
        label={t(kind)}
        name={t(`${kind}For`, { name: makeup.childName })}
        onPress={() => {
          setShown(makeup);
          setOpen(true);
        }}
      />
      <DeclineSheet
        key={shown.targetSessionId}
        kind={kind}
        makeup={shown}
        open={open}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
