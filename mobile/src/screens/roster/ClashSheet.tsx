import { type Clash, settleClash } from '@hoopbell/domain';
import { useState } from 'react';
import { Button, ChoiceCard, Sheet, Stack, Text } from '../../components';
import { useFormats, useText } from '../../i18n';
import { adminText } from '../../i18n/admin';
import { attendanceText } from '../../i18n/attendance';
import { space } from '../../theme';
import { useDraftUpdate } from './useRoster';

const SIDES = ['theirs', 'mine'] as const;

interface Props {
  sessionId: string;
  clashes: Clash[];
  onSettled(): void;
  onClose(): void;
}

export function ClashSheet({ sessionId, clashes, onSettled, onClose }: Props) {
  const t = useText(adminText);
  const attendance = useText(attendanceText);
  const f = useFormats();
  const update = useDraftUpdate(sessionId);
  const [kept, setKept] = useState<Record<string, (typeof SIDES)[number]>>({});
  const decided = clashes.every(clash => kept[clash.childId]);
  const author = ({ by, at, method }: Clash) =>
    at && method
      ? t(`setBy_${method}`, {
          name: by || t('formerMember'),
          time: f.moment(at),
        })
      : undefined;

  function settle() {
    update(draft =>
      clashes.reduce(
        (next, clash) =>
          settleClash(next, clash, kept[clash.childId] ?? 'theirs'),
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
          key={clash.childId}
          role="radiogroup"
          aria-label={clash.name}
          gap={space.chip}
        >
          <Text variant="title">{clash.name}</Text>
          {SIDES.map(side => (
            <ChoiceCard
              key={side}
              title={clash[side] ? attendance(clash[side]) : t('unmarked')}
              hint={side === 'mine' ? t('yourMark') : author(clash)}
              selected={kept[clash.childId] === side}
              onPress={() => setKept({ ...kept, [clash.childId]: side })}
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
