import {
  monthOf,
  type Output,
  priceMonth,
  shiftMonth,
  type tuitionApi,
} from '@hoopbell/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Link, LiveText, Row, Stack, Text } from '../../components';
import { useToday } from '../../hooks/useNow';
import { useFormats, useText } from '../../i18n';
import { pricesText } from '../../i18n/prices';
import { space, tones } from '../../theme';

type Reach = Output<typeof tuitionApi.pricingReach>;

const LISTED = 3;

interface Change {
  title: string;
  detail: string;
  fee: number;
  amount: number;
}

function Changes({ heading, changes }: { heading: string; changes: Change[] }) {
  const t = useText(pricesText);
  const f = useFormats();
  const [all, setAll] = useState(false);
  const listed = all ? changes : changes.slice(0, LISTED);
  return (
    <Stack gap={space.chip} style={styles.preview}>
      <LiveText variant="secondary" bold color="blue">
        {heading}
      </LiveText>
      {listed.map(({ title, detail, fee, amount }, at) => (
        <Row key={at} accessible>
          <Stack grow gap={0}>
            <Text bold>{title}</Text>
            <Text variant="secondary">{detail}</Text>
          </Stack>
          <Stack gap={0} align="flex-end">
            <Text bold>{f.won(amount)}</Text>
            <Text variant="secondary" style={styles.was}>
              {f.won(fee)}
            </Text>
          </Stack>
        </Row>
      ))}
      {listed.length < changes.length && (
        <Link
          label={t('more', { count: changes.length - LISTED })}
          onPress={() => setAll(true)}
        />
      )}
    </Stack>
  );
}

export function SiblingPreview({
  reach,
  percent,
}: {
  reach: Reach;
  percent: number;
}) {
  const t = useText(pricesText);
  const f = useFormats();
  const month = f.month(shiftMonth(monthOf(useToday()), 1));
  const changes = reach.siblingSeats.map(({ childName, classTitle, fee }) => ({
    title: childName,
    detail: classTitle,
    fee,
    amount: priceMonth({ fee, sibling: { percent } }).amount,
  }));
  const off = changes.reduce((sum, { fee, amount }) => sum + fee - amount, 0);
  const heading =
    changes.length > 0
      ? t('siblingPreview', {
          month,
          count: changes.length,
          amount: f.won(off),
        })
      : t('noSiblings', { month });
  return <Changes heading={heading} changes={changes} />;
}

export function ProrationPreview({ reach }: { reach: Reach }) {
  const t = useText(pricesText);
  const changes = reach.classesUnderWay.map(({ title, fee, sessions }) => ({
    title,
    detail: t('sessionsLeft', sessions),
    fee,
    amount: priceMonth({ fee, sessions }).amount,
  }));
  return (
    <Changes
      heading={t(changes.length > 0 ? 'proratePreview' : 'nothingToProrate')}
      changes={changes}
    />
  );
}

export function DueDayPreview({ reach: { owingChildren } }: { reach: Reach }) {
  const t = useText(pricesText);
  const count = owingChildren.length;
  return (
    <Stack gap={4} style={styles.preview}>
      <Text variant="secondary" bold color="blue">
        {count > 0 ? t('duePreview', { count }) : t('nobodyOwes')}
      </Text>
      {count > 0 && <Text variant="secondary">{owingChildren.join(', ')}</Text>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  preview: { backgroundColor: tones.info.tint, padding: space.gap },
  was: { textDecorationLine: 'line-through' },
});
