import type { MakeupSlot } from '@hoopbell/domain';
import { useState } from 'react';
import { ChoiceCard, Link, Section, Stack } from '../../components';
import { useDayName } from '../../hooks/useDayName';
import { useFormats, useText } from '../../i18n';
import { makeupsText } from '../../i18n/makeups';
import { space } from '../../theme';

/** Few enough at first that the note is on the same screenful. */
const SHOWN_FIRST = 4;
const SHOWN_NEXT = 8;

interface Props {
  slots: MakeupSlot[];
  value: string | undefined;
  onChange(id: string): void;
  /** Given while there are later slots than these. */
  readLater?(): Promise<unknown>;
}

export function SlotPicker({ slots, value, onChange, readLater }: Props) {
  const t = useText(makeupsText);
  const f = useFormats();
  const dayName = useDayName();
  const [shown, setShown] = useState(SHOWN_FIRST);

  function showLater() {
    setShown(shown + SHOWN_NEXT);
    // One tap ahead, so that nobody waits for them.
    if (shown + 2 * SHOWN_NEXT > slots.length) void readLater?.();
  }

  return (
    <Section title={t('pickSlot')}>
      <Stack role="radiogroup" aria-label={t('pickSlot')} gap={space.chip}>
        {slots.slice(0, shown).map(slot => (
          <ChoiceCard
            key={slot.id}
            title={`${dayName(slot.date)} · ${f.timeSpan(slot.startTime, slot.durationMin)}`}
            hint={[
              slot.title,
              f.grades(slot.gradeMin, slot.gradeMax),
              t('seatsLeft', { count: slot.seatsLeft }),
            ].join(' · ')}
            selected={slot.id === value}
            onPress={() => onChange(slot.id)}
          />
        ))}
      </Stack>
      {(slots.length > shown || readLater) && (
        <Link label={t('laterSlots')} onPress={showLater} />
      )}
    </Section>
  );
}
