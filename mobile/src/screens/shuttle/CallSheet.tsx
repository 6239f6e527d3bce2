import type { Rider } from '@hoopbell/domain';
import Phone from 'lucide-react-native/icons/phone';
import { Button, Callout, Sheet } from '../../components';
import { useDial } from '../../hooks/useDial';
import { useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { runsText } from '../../i18n/runs';
import { CareNoteCard } from '../care/CareNoteCard';
import type { RiderSheetProps } from './runSheet';

export function CallFamily({
  rider: { parentName, parentPhone },
  main,
}: {
  rider: Rider;
  main?: boolean;
}) {
  const t = useText(runsText);
  const common = useText(commonText);
  const dial = useDial();
  if (!parentPhone) return <Callout tone="neutral" text={t('noNumber')} />;
  return (
    <Button
      main={main}
      kind={main ? 'primary' : 'secondary'}
      icon={Phone}
      label={common('call', { name: parentName })}
      onPress={() => dial(parentPhone)}
    />
  );
}

/** For a child who was not at the stop, or whom nobody met. */
export function CallSheet({ rider, onClose }: RiderSheetProps) {
  const t = useText(runsText);
  const common = useText(commonText);
  return (
    <Sheet title={t('callTitle')} onClose={onClose}>
      <Callout
        tone="warning"
        text={t(rider.notMetAt ? 'callNotMet' : 'callNoShow', {
          name: rider.name,
        })}
      />
      <CallFamily main rider={rider} />
      {rider.notMetAt !== null && <CareNoteCard childId={rider.childId} />}
      <Button kind="secondary" label={common('done')} onPress={onClose} />
    </Sheet>
  );
}
