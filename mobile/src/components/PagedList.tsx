import { Fragment, type ReactNode } from 'react';
import type { GivenRecord } from '../api/useGivenRecord';
import type { PagedRead } from '../api/useRead';
import { useFirstRows } from '../hooks/useFirstRows';
import { useText } from '../i18n';
import { commonText } from '../i18n/common';
import { inboxText } from '../i18n/inbox';
import { space } from '../theme';
import { Button } from './Button';
import { Callout } from './Callout';
import { Stack } from './layout';
import { Loaded } from './Loaded';
import { Section } from './Section';

interface Listed {
  id: string | number;
}

interface Props<T> {
  read: PagedRead<T>;
  /** The record that a notice is about, which then stands first. */
  given?: GivenRecord<T>;
  empty: ReactNode;
  children(item: T): ReactNode;
}

/** The lowest cards that fill a tall phone. */
const SCREENFUL = 9;

function Rows<T extends Listed>({
  items,
  children,
}: Pick<Props<T>, 'children'> & { items: T[] }) {
  return useFirstRows(items, SCREENFUL).drawn.map(item => (
    <Fragment key={item.id}>{children(item)}</Fragment>
  ));
}

const rows = <T extends Listed>(items: T[], row: Props<T>['children']) => (
  <Rows items={items}>{row}</Rows>
);

function GivenFirst<T extends Listed>({
  read,
  given,
  children,
}: Required<Omit<Props<T>, 'empty'>>) {
  const t = useText(inboxText);
  // The list's own copy serves until the answer comes, and offline.
  const listed = read.data?.find(item => item.id === given.id);
  const data = given.read.data ?? (listed && { items: [listed] });
  const { error, dataUpdatedAt, refetch } = given.read;
  return (
    <>
      <Section title={t('fromNotice')}>
        <Loaded read={{ data, error, dataUpdatedAt, refetch }} skeleton={[120]}>
          {({ items }) =>
            items.length > 0 ? (
              rows(items, children)
            ) : (
              <Callout tone="neutral" text={t('recordGone')} />
            )
          }
        </Loaded>
      </Section>
      {data && (
        <Loaded read={read}>
          {items => {
            const others = items.filter(item => item.id !== given.id);
            return (
              others.length > 0 && (
                <Section title={t('otherRecords')}>
                  <Stack gap={space.gap}>{rows(others, children)}</Stack>
                </Section>
              )
            );
          }}
        </Loaded>
      )}
    </>
  );
}

export function PagedList<T extends Listed>({
  read,
  given,
  empty,
  children,
}: Props<T>) {
  const t = useText(commonText);
  const { hasNextPage, isFetchingNextPage, fetchNextPage } = read;
  return (
    <>
      {given ? (
        <GivenFirst read={read} given={given}>
          {children}
        </GivenFirst>
      ) : (
        <Loaded read={read}>
          {items => (items.length === 0 ? empty : rows(items, children))}
        </Loaded>
      )}
      {hasNextPage && (
        <Button
          kind="secondary"
          label={t('showMore')}
          busy={isFetchingNextPage}
          onPress={fetchNextPage}
        />
      )}
    </>
  );
}
