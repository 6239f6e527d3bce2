import {
  type ColumnPicks,
  FIELD_NAMES,
  IMPORT_FIELDS,
  type ImportColumn,
} from '@hoopbell/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Badge,
  Button,
  Chips,
  Menu,
  Row,
  Sheet,
  Text,
  Touch,
} from '../../components';
import { useLanguage, useText } from '../../i18n';
import { importsText } from '../../i18n/imports';
import { space } from '../../theme';
import { asTyped } from '../families/fieldsAt';

/** How the reader gives a spreadsheet's dates. */
const STORED_DAY = /\b\d{4}-\d\d-\d\d\b/g;

interface Props {
  columns: ImportColumn[];
  onPicked(picks: ColumnPicks): void;
  onClose(): void;
}

export function ColumnsSheet({ columns, onPicked, onClose }: Props) {
  const t = useText(importsText);
  const language = useLanguage();
  const [picks, setPicks] = useState<ColumnPicks>({
    ...columns.map(column => column.field),
  });
  const [opened, setOpened] = useState<number>();
  const options = [
    ...IMPORT_FIELDS.map(value => ({
      value,
      label: FIELD_NAMES[value][language],
    })),
    { value: null, label: t('unread') },
  ];

  return (
    <Sheet title={t('columns')} onClose={onClose}>
      <Text color="muted">{t('columnsHint')}</Text>
      <Menu>
        {columns.map(({ letter, header, samples }, at) => {
          const field = picks[at];
          const title = [letter, header].filter(Boolean).join(' · ');
          return (
            <View key={at}>
              <Touch
                aria-expanded={opened === at}
                style={styles.column}
                onPress={() => setOpened(opened === at ? undefined : at)}
              >
                <Row spread wrap>
                  <Text bold>{title}</Text>
                  <Badge
                    fill={field ? 'blue' : 'white'}
                    label={field ? FIELD_NAMES[field][language] : t('unread')}
                  />
                </Row>
                <Text variant="secondary">
                  {samples.join(' · ').replace(STORED_DAY, asTyped)}
                </Text>
              </Touch>
              {opened === at && (
                <View style={styles.column}>
                  <Chips
                    label={title}
                    options={options}
                    value={field}
                    onChange={picked => {
                      setPicks({ ...picks, [at]: picked });
                      setOpened(undefined);
                    }}
                  />
                </View>
              )}
            </View>
          );
        })}
      </Menu>
      <Button
        main
        label={t('readAgain')}
        onPress={() => {
          onClose();
          onPicked(picks);
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  column: { paddingHorizontal: space.card, paddingVertical: space.chip },
});
