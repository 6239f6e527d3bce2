import { FIELD_NAMES } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import Armchair from 'lucide-react-native/icons/armchair';
import Columns3 from 'lucide-react-native/icons/columns-3';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { Checkbox, Menu, MenuRow, Section, Text } from '../../components';
import { useLanguage, useText } from '../../i18n';
import { importsText } from '../../i18n/imports';
import { useBranchClasses } from '../children/useChildren';
import type { OpenSheet } from './PreviewStep';
import type { Preview } from './usePreview';

/** A column that is taken for the wrong thing gives thousands of names. The rest move up as these are settled. */
const MOST_LISTED = 20;

interface Props {
  preview: Preview;
  open(sheet: OpenSheet): void;
}

/** What holds many rows back, each settled in one place. */
export function Obstacles({ preview, open }: Props) {
  const t = useText(importsText);
  const language = useLanguage();
  const navigation = useNavigation();
  const { missingColumns, unknownClasses, shortOfSeats } = preview;

  return (
    <>
      {missingColumns.length + unknownClasses.length + shortOfSeats.length >
        0 && (
        <Section title={t('toSettle')}>
          <Menu>
            {missingColumns.length > 0 && (
              <MenuRow
                icon={Columns3}
                fill="yellow"
                title={t('columnsMissing', {
                  names: missingColumns
                    .map(field => FIELD_NAMES[field][language])
                    .join(', '),
                })}
                hint={t('columnsMissingHint')}
                onPress={() => open({ kind: 'columns' })}
              />
            )}
            {unknownClasses.slice(0, MOST_LISTED).map(className => (
              <MenuRow
                key={className.name}
                icon={LayoutGrid}
                fill="yellow"
                title={t('whichClass', { name: className.name })}
                hint={t('rowCount', { count: className.rows })}
                onPress={() => open({ kind: 'class', className })}
              />
            ))}
            {shortOfSeats.map(({ classId, title, lacking }) => (
              <MenuRow
                key={classId}
                icon={Armchair}
                fill="orange"
                title={t('seatsShort', { title, count: lacking })}
                hint={t('seatsShortHint')}
                onPress={() => navigation.navigate('EditClass', { classId })}
              />
            ))}
          </Menu>
        </Section>
      )}
      {preview.shortcuts.map(name => (
        <Checkbox
          key={name}
          label={t(name)}
          checked={preview[name]}
          onChange={on => preview.switchShortcut(name, on)}
        >
          <Text bold>{t(name)}</Text>
        </Checkbox>
      ))}
    </>
  );
}

/** The columns and class names as they are read now, for changing one's mind. */
export function HowItIsRead({
  preview: { layout, mappedClasses, missingColumns },
  open,
}: Props) {
  const t = useText(importsText);
  const { labelsOf } = useBranchClasses();
  const unread =
    missingColumns.length > 0
      ? undefined
      : layout?.columns
          .filter(column => !column.field)
          .map(column => column.header || column.letter);
  if (!unread && mappedClasses.length === 0) return null;

  return (
    <Menu>
      {unread && (
        <MenuRow
          icon={Columns3}
          title={t('columns')}
          hint={
            unread.length > 0
              ? t('notRead', { names: unread.join(', ') })
              : t('allRead')
          }
          onPress={() => open({ kind: 'columns' })}
        />
      )}
      {mappedClasses.map(className => (
        <MenuRow
          key={className.name}
          icon={LayoutGrid}
          title={className.name}
          hint={t('readAs', {
            names: labelsOf(className.classIds ?? []) || t('noClass'),
          })}
          onPress={() => open({ kind: 'class', className })}
        />
      ))}
    </Menu>
  );
}
