import { useIsFocused } from '@react-navigation/native';
import Printer from 'lucide-react-native/icons/printer';
import { Button } from '../../components';
import { useLaptop } from '../../hooks/useLaptop';
import { useText } from '../../i18n';
import { laptopText } from '../../i18n/laptop';
import type { PrintedPage } from '../../ports/laptop';

/** The browser's own Print gives the same pages. */
export function PrintButton({
  pages,
  busy,
}: {
  pages: PrintedPage[];
  busy?: boolean;
}) {
  const t = useText(laptopText);
  const laptop = useLaptop();
  const inFront = useIsFocused();
  if (!laptop || pages.length === 0) return null;
  return (
    <>
      <Button
        small
        kind="secondary"
        icon={Printer}
        label={t('print')}
        busy={busy}
        onPress={laptop.print}
      />
      {inFront && <laptop.Paper pages={pages} />}
    </>
  );
}
