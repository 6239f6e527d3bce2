import { FIELD_NAMES, type ImportRow, type RowResult } from '@hoopbell/domain';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { Badge, type Glyph, Row, Stack, Text, Touch } from '../../components';
import { useFormats, useLanguage, useText } from '../../i18n';
import { childrenText } from '../../i18n/children';
import { importsText } from '../../i18n/imports';
import { type Fill, space, type Tone } from '../../theme';
import { asTyped } from '../families/fieldsAt';

export const RESULT_LOOKS: Record<
  RowResult,
  { tone: Tone; fill: Fill; icon: Glyph }
> = {
  new: { tone: 'success', fill: 'green', icon: Plus },
  known: { tone: 'neutral', fill: 'white', icon: Check },
  problem: { tone: 'warning', fill: 'yellow', icon: CircleAlert },
};

export function useRowPlace() {
  const t = useText(importsText);
  return ({ sheet, line }: ImportRow) =>
    [sheet, t('row', { line })].filter(Boolean).join(' · ');
}

/** What is wrong with a row, and which account it goes to. */
export function RowRemarks({
  row: { problems, account, result },
}: {
  row: ImportRow;
}) {
  const t = useText(importsText);
  const language = useLanguage();
  return (
    <>
      {problems.map(({ column, field, message }, at) => (
        <Text key={at} variant="secondary" bold color="warning">
          {column
            ? t('column', { column })
            : field && `${FIELD_NAMES[field][language]}: `}
          {message}
        </Text>
      ))}
      {account && result === 'new' && (
        <Text variant="secondary" bold color="blue">
          {t(account.sameFamily ? 'goesToAccount' : 'keptFromAccount', {
            name: account.name,
          })}
        </Text>
      )}
    </>
  );
}

export function PreviewRow({
  row,
  classes,
  onPress,
}: {
  row: ImportRow;
  classes: string;
  onPress(): void;
}) {
  const t = useText(importsText);
  const children = useText(childrenText);
  const f = useFormats();
  const placeOf = useRowPlace();
  const { name, result, grade, birthDate, phone } = row;
  const { fill, icon } = RESULT_LOOKS[result];
  const facts = [
    grade !== null && f.grade(grade),
    classes || (result === 'new' && children('noClass')),
    birthDate && asTyped(birthDate),
    phone,
  ].filter(Boolean);

  return (
    <Touch style={styles.row} onPress={() => onPress()}>
      <Row spread align="flex-start">
        <Stack grow gap={0}>
          <Text variant="caption" color="muted">
            {placeOf(row)}
          </Text>
          <Text variant="title" color={name ? 'ink' : 'muted'}>
            {name || t('noName')}
          </Text>
        </Stack>
        <Badge fill={fill} icon={icon} label={t(result)} />
      </Row>
      <Row wrap gap={4} style={styles.facts}>
        {facts.map((fact, at) => (
          <Text key={at} variant="secondary">
            {at < facts.length - 1 ? `${fact} ·` : fact}
          </Text>
        ))}
      </Row>
      <RowRemarks row={row} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.card, paddingVertical: 10, gap: 2 },
  facts: { rowGap: 0 },
});
