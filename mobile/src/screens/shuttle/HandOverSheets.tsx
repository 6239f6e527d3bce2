import { zodResolver } from '@hookform/resolvers/zod';
import { handOverInput, issueCodes } from '@hoopbell/domain';
import Footprints from 'lucide-react-native/icons/footprints';
import Handshake from 'lucide-react-native/icons/handshake';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserX from 'lucide-react-native/icons/user-x';
import { useForm } from 'react-hook-form';
import { Button, Callout, Card, FormField, Sheet } from '../../components';
import { useText } from '../../i18n';
import { careText } from '../../i18n/care';
import { runsText } from '../../i18n/runs';
import { useCareNote } from '../care/CareNotes';
import { CallFamily } from './CallSheet';
import { NameField } from './NameField';
import type { RiderSheetProps } from './runSheet';

function useHandOver(
  { rider: { childId }, conclude }: RiderSheetProps,
  type: 'got_off' | 'returned',
) {
  const { control, handleSubmit } = useForm({
    defaultValues: { metBy: '' },
    resolver: zodResolver(handOverInput, issueCodes),
  });
  const handTo = (metBy: string) => conclude([{ type, childId, metBy }]);
  return {
    control,
    handTo,
    submit: () => handleSubmit(({ metBy }) => handTo(metBy))(),
  };
}

export function HandOverSheet(props: RiderSheetProps) {
  const { rider, record, conclude, onOpen, onClose } = props;
  const { childId, name } = rider;
  const t = useText(runsText);
  const care = useText(careText);
  const note = useCareNote(childId);
  const { control, handTo, submit } = useHandOver(props, 'got_off');
  // A family's own list may leave a parent out on purpose.
  const offersParent =
    note?.collectors.length === 0 && Boolean(rider.parentName);
  const people = offersParent
    ? [{ name: rider.parentName, relation: '' }]
    : (note?.collectors ?? []);

  function nobodyCame() {
    record([{ type: 'not_met', childId }]);
    onOpen({ kind: 'call', childId });
  }

  return (
    <Sheet title={t('whoMeets', { name })} onClose={onClose}>
      {!note && <Callout tone="warning" text={care('notLoaded')} />}
      {note?.needsCheck && <Callout tone="warning" text={care('unchecked')} />}
      {people.map((person, index) => (
        <Button
          key={index}
          icon={Handshake}
          label={[person.name, person.relation].filter(Boolean).join(' · ')}
          onPress={() => handTo(person.name)}
        />
      ))}
      {!note?.mustBeMet && (
        <Button
          kind="secondary"
          icon={Footprints}
          label={t('walked')}
          onPress={() => conclude([{ type: 'got_off', childId }])}
        />
      )}
      {rider.notMetAt ? (
        <Button
          kind="accent"
          icon={Undo2}
          label={t('returnToStaff')}
          onPress={() => onOpen({ kind: 'return', childId })}
        />
      ) : (
        <Button
          kind="accent"
          icon={UserX}
          label={t('notMet')}
          onPress={nobodyCame}
        />
      )}
      <Card>
        <FormField
          control={control}
          name="metBy"
          label={t('otherPerson')}
          hint={t('otherPersonHint')}
          onSubmitEditing={submit}
        />
        <Button small kind="secondary" label={t('handOver')} onPress={submit} />
      </Card>
      <CallFamily rider={rider} />
    </Sheet>
  );
}

export function ReturnSheet(props: RiderSheetProps) {
  const t = useText(runsText);
  const { control, submit } = useHandOver(props, 'returned');
  return (
    <Sheet
      title={t('whoTakes', { name: props.rider.name })}
      onClose={props.onClose}
    >
      <NameField
        control={control}
        name="metBy"
        label={t('staffName')}
        known={props.day?.staffNames ?? []}
      />
      <Button main label={t('handOver')} onPress={submit} />
    </Sheet>
  );
}
