import { type ReactNode, useContext, useEffect, useRef, useState } from 'react';
import {
  type NativeScrollEvent,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import type { PagedRead } from '../api/useRead';
import { Link } from '../components';
import { useFirstRows } from '../hooks/useFirstRows';
import { useText } from '../i18n';
import { commonText } from '../i18n/common';
import { outline } from '../theme';
import { Cramped } from './SplitScreen';
import {
  type ColumnLook,
  HeadRow,
  type RowEvents,
  type RowKey,
  TableRow,
} from './TableRow';
import { useKeys } from './useKeys';

export interface Column<T> extends ColumnLook {
  /** Text stands in a plain cell. */
  render(row: T): ReactNode;
  /** Left out where a pane leaves too little room. The pane shows it. */
  spare?: boolean;
}

interface Props<T> {
  label: string;
  columns: (Column<T> | false)[];
  rows: T[];
  keyOf(row: T): RowKey;
  /** What pressing a row does, if anything. */
  openerOf?(row: T): (() => void) | undefined;
  /** The row that a pane shows. While there is one, the pane follows the arrow keys. */
  selectedKey?: string;
  /** Present while there are more rows, which come as the end scrolls into view. */
  more?: (() => void) | false;
}

const NEAR_END = 300;
const SCREENFUL = 13;

/** Rows that can be pressed are one stop for Tab, and the arrow keys move among them. */
export function Table<T>({
  label,
  rows,
  keyOf,
  openerOf,
  selectedKey,
  more,
  ...props
}: Props<T>) {
  const common = useText(commonText);
  const cramped = useContext(Cramped);
  const columns = props.columns.flatMap(column =>
    column && !(cramped && column.spare) ? column : [],
  );
  const { drawn } = useFirstRows(rows, SCREENFUL);
  const views = useRef(new Map<RowKey, View | null>());
  const [focusedKey, setFocusedKey] = useState<RowKey>();
  const pressable = rows.filter(row => openerOf?.(row));
  const focused = pressable.find(row => keyOf(row) === focusedKey);
  const tabStop =
    focused ??
    pressable.find(row => keyOf(row) === selectedKey) ??
    pressable[0];

  const latest = useRef({ rows, keyOf, openerOf });
  latest.current = { rows, keyOf, openerOf };
  const [events] = useState<RowEvents>({
    drawn(key, view) {
      views.current.set(key, view);
    },
    focused: setFocusedKey,
    pressed(key) {
      const table = latest.current;
      const row = table.rows.find(each => table.keyOf(each) === key);
      if (row) table.openerOf?.(row)?.();
    },
  });

  function step(from: T, by: number) {
    const next = pressable[pressable.indexOf(from) + by];
    if (!next) return;
    views.current.get(keyOf(next))?.focus();
    if (selectedKey) openerOf?.(next)?.();
  }
  useKeys(
    focused
      ? { up: () => step(focused, -1), down: () => step(focused, 1) }
      : {},
  );

  // A pane that closes would take the keyboard's place with it, so its row takes the focus back.
  const lastSelected = useRef(selectedKey);
  useEffect(() => {
    if (!selectedKey && lastSelected.current)
      views.current.get(lastSelected.current)?.focus();
    lastSelected.current = selectedKey;
  }, [selectedKey]);

  function scrolled({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent) {
    if (
      more &&
      contentOffset.y + layoutMeasurement.height > contentSize.height - NEAR_END
    )
      more();
  }

  function rowOf(row: T) {
    const key = keyOf(row);
    return (
      <TableRow
        key={key}
        rowKey={key}
        cells={columns.map(({ render, ...look }) => ({
          ...look,
          content: render(row),
        }))}
        selected={key === selectedKey}
        tabStop={row === tabStop}
        events={openerOf?.(row) && events}
      />
    );
  }

  return (
    <>
      <View
        role={openerOf ? 'grid' : 'table'}
        aria-label={label}
        style={styles.table}
      >
        <HeadRow columns={columns} />
        <ScrollView
          role="rowgroup"
          scrollEventThrottle={100}
          onScroll={({ nativeEvent }) => scrolled(nativeEvent)}
        >
          {drawn.map(rowOf)}
        </ScrollView>
      </View>
      {more && <Link label={common('showMore')} onPress={more} />}
    </>
  );
}

/** A paged read's `more`. */
export const nextPageOf = (read: PagedRead<unknown>) =>
  read.hasNextPage &&
  (() => {
    if (!read.isFetchingNextPage) void read.fetchNextPage();
  });

const styles = StyleSheet.create({ table: { ...outline, flexShrink: 1 } });
