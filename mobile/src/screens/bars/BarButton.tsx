import Ban from 'lucide-react-native/icons/ban';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { Button } from '../../components';
import { useText } from '../../i18n';
import { barsText } from '../../i18n/bars';
import { BarSheet } from './BarSheet';

interface Props {
  person: { id: string; name: string };
  barred: boolean;
  flex?: number;
}

/** Offers to bar an account from the branch, or to lift its bar. */
export function BarButton({ person, barred, flex }: Props) {
  const t = useText(barsText);
  const [asking, setAsking] = useState(false);
  const measure = barred ? 'lift' : 'bar';
  const name = t(`${measure}Title`, { name: person.name });
  return (
    <>
      <Button
        small
        kind="secondary"
        flex={flex}
        icon={barred ? Undo : Ban}
        label={flex ? t(measure) : name}
        name={name}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <BarSheet
          person={person}
          barred={barred}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
