import { attendanceRate, MARKS, percentOf, shiftMonth } from '@hoopbell/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Row, Text, Touch } from '../../components';
import { useFormats, useText } from '../../i18n';
import { reportsText } from '../../i18n/reports';
import { colors, cx, space } from '../../theme';
import { FigureLink } from './FigureLink';
import { type ReportPart, useReportWords } from './useReport';

interface TileProps {
  label: string;
  figure: string;
  main?: boolean;
  onPress(): void;
  children: ReactNode;
}

function Tile({ label, figure, main, onPress, children }: TileProps) {
  return (
    <Card flush main={main} style={cx(styles, 'tile', { main })}>
      <Touch onPress={() => onPress()}>
        <Text variant="label" color={main ? 'white' : 'muted'}>
          {label}
        </Text>
        <Text variant="figure" color={main ? 'white' : 'ink'}>
          {figure}
        </Text>
      </Touch>
      <Row wrap gap={space.gap} style={styles.links}>
        {children}
      </Row>
    </Card>
  );
}

/** The month in four figures, as many to a row as fit. */
export function ReportTiles({ view: { openList }, report }: ReportPart) {
  const t = useText(reportsText);
  const word = useReportWords();
  const f = useFormats();
  const { billed, collected, owed, refunded, monthBefore } = report;
  const before = shiftMonth(report.month, -1);
  const markedBefore = MARKS.some(mark => monthBefore[mark] > 0);
  return (
    <Row wrap gap={space.gap} align="stretch">
      <Tile
        main
        label={word('collected')}
        figure={f.won(collected)}
        onPress={() => openList('collected')}
      >
        <FigureLink
          color="white"
          text={
            billed > 0
              ? t('ofBilled', { share: percentOf(collected, billed) })
              : t('nothingBilled')
          }
          onPress={() => openList('billed')}
        />
        {owed > 0 && (
          <FigureLink
            color="white"
            text={t('unpaid', { amount: f.won(owed) })}
            onPress={() => openList('owed')}
          />
        )}
        {refunded > 0 && (
          <FigureLink
            color="white"
            text={t('refunded', { amount: f.won(refunded) })}
            onPress={() => openList('refunded')}
          />
        )}
      </Tile>
      <Tile
        label={word('children')}
        figure={t('heads', { count: report.children })}
        onPress={() => openList('children')}
      >
        {(['joined', 'left'] as const).map(list => (
          <FigureLink
            key={list}
            text={t(list, { count: report[list] })}
            onPress={() => openList(list)}
          />
        ))}
      </Tile>
      <Tile
        label={word('attendance')}
        figure={attendanceRate(report)}
        onPress={() => openList('attendance')}
      >
        <FigureLink
          text={t(markedBefore ? 'rateIn' : 'noMarksIn', {
            share: attendanceRate(monthBefore),
            month: f.month(before),
          })}
          onPress={() => openList('attendance', { month: before })}
        />
      </Tile>
      <Tile
        label={t('seatsFilled')}
        figure={percentOf(report.seats, report.capacity)}
        onPress={() => openList('seats')}
      >
        <FigureLink
          text={t('waiting', { count: report.waiting })}
          onPress={() => openList('waiting')}
        />
      </Tile>
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: 132,
    paddingHorizontal: space.card,
    paddingTop: space.card,
  },
  main: { flexBasis: 240, backgroundColor: colors.blue },
  links: { rowGap: 0, marginTop: -4 },
});
