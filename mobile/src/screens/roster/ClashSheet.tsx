import { type Clash, settleClash } from '@hoopbell/domain';
import { useState } from 'react';
import { Button, ChoiceCard, Sheet, Stack, Text } from '../../components';
import { useFormats, useText } from '../../i18n';
import { sessionsText } from '../../i18n/sessions';
import { attendanceText } from '../../i18n/attendance';
import { space } from '../../theme';
import { useDraftUpdate } from './useRoster';

const SIDES = ['theirs', 'mine'] as const;

const idOf = ({ childId, field }: Clash) => `${childId} ${field}`;

interface Props {
  sessionId: string;
  clashes: Clash[];
  onSettled(): void;
  onClose(): void;
}

export function ClashSheet({ sessionId, clashes, onSettled, onClose }: Props) {
  const t = useText(sessionsText);
  const attendance = useText(attendanceText);
  const f = useFormats();
  const update = useDraftUpdate(sessionId);
  const [kept, setKept] = useState<Record<string, (typeof SIDES)[number]>>({});
  const decided = clashes.every(clash => kept[idOf(clash)]);
  const author = ({ by, at, method }: Clash) =>
    at && method
      ? t(`setBy_${method}`, {
          name: by || t('formerMember'),
          time: f.moment(at),
        })
      : undefined;

  function describe(value: Clash['mine']) {
    if (typeof value === 'boolean')
      return t(value ? 'onShuttle' : 'offShuttle');
    return value ? attendance(value) : t('unmarked');
  }

  function settle() {
    update(draft =>
      clashes.reduce(
        (next, clash) =>
          settleClash(next, clash, kept[idOf(clash)] ?? 'theirs'),
        draft,
      ),
    );
    onSettled();
  }

  return (
    <Sheet title={t('clashTitle')} onClose={onClose}>
      <Text color="muted">{t('clashHint')}</Text>
      {clashes.map(clash => (
        <Stack
          key={idOf(clash)}
          role="radiogroup"
          aria-label={clash.name}
          gap={space.chip}
        >
          <Text variant="title">{clash.name}</Text>
          {SIDES.map(side => (
            <ChoiceCard
              key={side}
              title={describe(clash[side])}
              hint={side === 'mine' ? t('yourMark') : author(clash)}
              selected={kept[idOf(clash)] === side}
              onPress={() => setKept({ ...kept, [idOf(clash)]: side })}
            />
          ))}
        </Stack>
      ))}
      <Button
        main
        label={t(decided ? 'saveChoices' : 'chooseFirst')}
        disabled={!decided}
        onPress={settle}
      />
    </Sheet>
  );
}
