import { childNames, type Impact, totalOf } from '@hoopbell/domain';
import { type ReactNode, useState } from 'react';
import { Callout, Card, Detail, Link, Stack, Text } from '../../components';
import { useFormats, useText } from '../../i18n';
import { impactText } from '../../i18n/impact';
import { useTakesCards } from '../tuition/useCheckout';

export type ImpactTopic = Exclude<keyof Impact, 'digest'>;

export const CANCELLATION_TOPICS = [
  'pickedUp',
  'creditsGiven',
  'creditsTakenBack',
  'slotsLost',
  'makeupsWithdrawn',
  'ridesCleared',
  'marksCleared',
] as const;

export const touches = (impact: Impact, topics: readonly ImpactTopic[]) =>
  topics.some(topic => impact[topic].length > 0);

function Group({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Stack gap={4}>
      <Text variant="label">{title}</Text>
      {children}
    </Stack>
  );
}

/** A whole branch's lines would push the sheet's buttons far out of view. */
const LINES_AT_FIRST = 5;

function Amounts({
  folded = false,
  title,
  hint,
  lines,
}: {
  title: string;
  hint?: string;
  lines: Impact['refundsDue'];
  folded?: boolean;
}) {
  const t = useText(impactText);
  const [all, setAll] = useState(!folded);
  const shown = all ? lines : lines.slice(0, LINES_AT_FIRST);
  const f = useFormats();
  if (lines.length === 0) return null;
  return (
    <Group title={title}>
      {shown.map(({ childName, month, amount }, index) => (
        <Detail
          key={index}
          label={`${childName} · ${f.month(month)}`}
          value={f.won(amount)}
        />
      ))}
      {shown.length < lines.length && (
        <Link
          label={t('showAll', { count: lines.length })}
          onPress={() => setAll(true)}
        />
      )}
      {hint && <Text variant="secondary">{hint}</Text>}
    </Group>
  );
}

function Topic({ impact, topic }: { impact: Impact; topic: ImpactTopic }) {
  const t = useText(impactText);
  const f = useFormats();
  switch (topic) {
    case 'clashes': {
      const names = impact.clashes
        .map(each => `${each.childName} (${each.title ?? t('otherBranch')})`)
        .join(', ');
      return <Callout tone="warning" text={t(topic, { names })} />;
    }
    case 'leftWithoutClass': {
      const names = impact[topic]
        .map(({ childName: name, title, date }) =>
          t('inClassUntil', { name, title, date: f.date(date) }),
        )
        .join(', ');
      return <Callout tone="warning" text={t(topic, { names })} />;
    }
    case 'pickedUp':
      return (
        <Callout
          tone="warning"
          text={t(topic, { names: childNames(impact.pickedUp) })}
        />
      );
    case 'refundsDue':
      return (
        <Amounts
          title={t(topic)}
          hint={t('refundsDueHint')}
          lines={impact[topic]}
        />
      );
    case 'creditsGiven':
    case 'creditsTakenBack':
      return (
        <Amounts
          folded
          title={t(topic, { total: f.won(totalOf(impact[topic])) })}
          lines={impact[topic]}
        />
      );
    case 'stillOwed':
      return <Amounts title={t(topic)} lines={impact[topic]} />;
    case 'invoicesChanged':
      return (
        <>
          <Amounts
            title={t('invoicesLowered')}
            lines={impact[topic].filter(({ amount }) => amount > 0)}
          />
          <Amounts
            title={t('invoicesWithdrawn')}
            lines={impact[topic].flatMap(line =>
              line.amount > 0 ? [] : { ...line, amount: line.was },
            )}
          />
        </>
      );
    case 'sessionsCancelled':
    case 'sessionsBackOn':
      return (
        <Group title={t(topic)}>
          {impact[topic].map(({ date, reason }) => (
            <Text key={date} color="muted">
              {f.day(date)} · {reason}
            </Text>
          ))}
        </Group>
      );
    default:
      return (
        <Group title={t(topic)}>
          <Text color="muted">{childNames(impact[topic])}</Text>
        </Group>
      );
  }
}

interface Props {
  impact: Impact;
  /** What matters for this change, the weightiest first. */
  topics: readonly ImpactTopic[];
}

/** The children and amounts that a change touches; nothing when it touches none. */
export function ImpactList({ impact, topics }: Props) {
  const takesCards = useTakesCards();
  const shown = topics.filter(
    topic =>
      touches(impact, [topic]) && (takesCards || topic !== 'consentsNeeded'),
  );
  if (shown.length === 0) return null;
  return (
    <Card tone="neutral">
      {shown.map(topic => (
        <Topic key={topic} impact={impact} topic={topic} />
      ))}
    </Card>
  );
}
