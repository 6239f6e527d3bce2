import { isValidElement, memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Text, Touch } from '../components';
import { colors, cx, size, space, tones } from '../theme';
import { useHover } from './useHover';

export type RowKey = string | number;

export interface ColumnLook {
  heading: string;
  /** Its share of the room that fixed `width`s leave; 1 by default. */
  share?: number;
  width?: number;
  look?: 'strong' | 'quiet';
  right?: boolean;
}

type CellProps = ColumnLook & { content: ReactNode };

/** What a table hears of the rows that can be pressed. */
export interface RowEvents {
  drawn(key: RowKey, view: View | null): void;
  focused(key: RowKey | undefined): void;
  pressed(key: RowKey): void;
}

interface RowProps {
  rowKey: RowKey;
  cells: CellProps[];
  selected: boolean;
  tabStop: boolean;
  /** Makes it pressable. */
  events?: RowEvents;
}

const boxOf = ({ share = 1, width, right }: ColumnLook) => [
  cx(styles, 'cell', { right }),
  width ? { width } : { flex: share },
];

export const HeadRow = ({ columns }: { columns: ColumnLook[] }) => (
  <View role="row" style={styles.head}>
    {columns.map(column => (
      <View key={column.heading} role="columnheader" style={boxOf(column)}>
        <Text variant="caption" color="white" style={texts.heading}>
          {column.heading}
        </Text>
      </View>
    ))}
  </View>
);

const sameContent = (was: ReactNode, is: ReactNode) =>
  isValidElement(was) && isValidElement(is)
    ? was.type === is.type && shallowEqual(was.props, is.props)
    : was === is;

const sameCell = (was: CellProps, is: CellProps) =>
  sameContent(was.content, is.content) &&
  shallowEqual(was, { ...is, content: was.content });

const Cell = memo(
  ({ content, ...column }: CellProps) => (
    <View role="cell" style={boxOf(column)}>
      {typeof content === 'object' ? (
        content
      ) : (
        <Text
          variant="secondary"
          bold={column.look === 'strong'}
          color={column.look === 'quiet' ? 'muted' : 'ink'}
          style={texts.cell}
        >
          {content}
        </Text>
      )}
    </View>
  ),
  sameCell,
);

const sameRow = (was: RowProps, is: RowProps) =>
  shallowEqual(was, { ...is, cells: was.cells }) &&
  was.cells.length === is.cells.length &&
  was.cells.every((cell, at) => is.cells[at] && sameCell(cell, is.cells[at]));

/** A page makes its columns anew at each render, so a row is redrawn only if what it shows has changed. */
export const TableRow = memo(
  ({ rowKey, cells, selected, tabStop, events }: RowProps) => {
    const { hovered, watch } = useHover();
    const drawn = cells.map(cell => <Cell key={cell.heading} {...cell} />);
    return events ? (
      <Touch
        ref={view => events.drawn(rowKey, view)}
        role="row"
        aria-selected={selected}
        tabIndex={tabStop ? 0 : -1}
        onFocus={() => events.focused(rowKey)}
        onBlur={() => events.focused(undefined)}
        onPress={() => events.pressed(rowKey)}
        style={cx(styles, 'row', { hovered, selected })}
        {...watch}
      >
        {drawn}
      </Touch>
    ) : (
      <View role="row" style={styles.row}>
        {drawn}
      </View>
    );
  },
  sameRow,
);

const line = {
  flexDirection: 'row',
  alignItems: 'center',
  paddingHorizontal: 6,
} as const;

const styles = StyleSheet.create({
  head: { ...line, minHeight: 32, backgroundColor: colors.ink },

  // The ring of keyboard focus is drawn inside, where the scroller cannot clip it.
  row: {
    ...line,
    minHeight: size.touch + 1,
    borderTopWidth: 1,
    borderColor: colors.divider,
    outlineOffset: -size.border,
  },
  hovered: { backgroundColor: tones.neutral.tint },
  selected: {
    backgroundColor: tones.info.tint,
    boxShadow: `inset ${size.shadow}px 0 0 ${colors.blue}`,
  },
  cell: { paddingHorizontal: space.chip, alignItems: 'flex-start' },
  right: { alignItems: 'flex-end' },
});

const texts = StyleSheet.create({
  heading: { fontSize: 12 },
  cell: { maxWidth: '100%', paddingVertical: 4 },
});
