import type { ReportMonth } from '@hoopbell/domain';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { StyleSheet, View } from 'react-native';
import { Card, EmptyState, Row, Text, Touch } from '../../components';
import { useLaptop } from '../../hooks/useLaptop';
import { useFormats, useLanguage, useText } from '../../i18n';
import { reportsText } from '../../i18n/reports';
import { colors, outline, size } from '../../theme';
import { type ReportPart, useReportWords } from './useReport';

/** A bar's parts, from its top. */
const PARTS = [
  ['owed', 'orange'],
  ['refunded', 'yellow'],
  ['collected', 'blue'],
] as const;

function Bar({ month, height }: { month: ReportMonth; height: number }) {
  if (month.billed === 0) return <View style={styles.nothing} />;
  return (
    <View style={[styles.bar, { height }]}>
      {PARTS.filter(([part]) => month[part] > 0).map(([part, fill]) => (
        <View
          key={part}
          style={[
            styles.part,
            { flexGrow: month[part], backgroundColor: colors[fill] },
          ]}
        />
      ))}
    </View>
  );
}

function Legend({ months }: { months: ReportMonth[] }) {
  const word = useReportWords();
  return (
    <Row aria-hidden wrap gap={10}>
      {PARTS.filter(([part]) => months.some(month => month[part] > 0))
        .reverse()
        .map(([part, fill]) => (
          <Row key={part} gap={5}>
            <View style={[styles.swatch, { backgroundColor: colors[fill] }]} />
            <Text variant="secondary">{word(part)}</Text>
          </Row>
        ))}
    </Row>
  );
}

/** Twelve months of tuition. Each bar says its figures to a screen reader and, where it is wide enough to press, opens its invoices. */
export function TuitionChart({ view, report: { months } }: ReportPart) {
  const t = useText(reportsText);
  const f = useFormats();
  const korean = useLanguage() === 'ko';
  const wide = Boolean(useLaptop());
  const most = Math.max(...months.map(month => month.billed));
  const inUnits = (won: number) =>
    korean
      ? Math.round(won / 10_000).toLocaleString('en-US')
      : (won / 1_000_000).toFixed(1);

  function column(figures: ReportMonth) {
    const { month, billed, collected, refunded, owed } = figures;
    const inWords = t('monthInWords', {
      month: f.monthYear(month),
      billed: f.won(billed),
      collected: f.won(collected),
      refunded: f.won(refunded),
      owed: f.won(owed),
    });
    const bar = (
      <Bar month={figures} height={(billed / most) * (wide ? 216 : 112)} />
    );
    const current = month === view.month;
    const pressable = wide && billed > 0;
    return (
      <View key={month} style={styles.column}>
        {pressable && (
          <Text aria-hidden variant="caption" center>
            {inUnits(billed)}
          </Text>
        )}
        {pressable ? (
          <Touch
            aria-label={inWords}
            style={styles.touch}
            onPress={() => view.openList('billed', { month })}
          >
            {bar}
          </Touch>
        ) : (
          <View accessible role="img" aria-label={inWords}>
            {bar}
          </View>
        )}
        <Text
          aria-hidden
          center
          variant={wide ? 'secondary' : 'caption'}
          bold={current}
          color={current ? 'ink' : 'muted'}
          allowFontScaling={false}
        >
          {wide ? f.shortMonth(month) : Number(month.slice(5))}
        </Text>
      </View>
    );
  }

  return (
    <Card grow={wide} style={styles.card}>
      <Row spread wrap>
        <Text role="heading" variant="title">
          {t(wide ? 'chartInUnits' : 'chart')}
        </Text>
        <Legend months={months} />
      </Row>
      {most > 0 ? (
        <Row align="stretch" gap={wide ? 8 : 4}>
          {months.map(column)}
        </Row>
      ) : (
        <EmptyState
          icon={ChartColumn}
          title={t('noTuition')}
          hint={t('noTuitionHint')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'space-between' },
  column: { flex: 1, minWidth: 0, justifyContent: 'flex-end', gap: 3 },
  touch: { minWidth: 0, minHeight: 0 },
  // The ink shows between the parts as their dividing lines.
  bar: {
    ...outline,
    minHeight: 14,
    backgroundColor: colors.ink,
    gap: size.border,
  },
  part: { flexBasis: 0, minHeight: size.border },
  nothing: { height: size.border, backgroundColor: colors.divider },
  swatch: { ...outline, width: 14, height: 14 },
});
