import {
  attendanceRate,
  classAndSlot,
  MARKS,
  PAGE_SIZE,
  type ReportList,
} from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  EmptyState,
  Link,
  Menu,
  Row,
  Stack,
  Text,
} from '../../components';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useLanguage, useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { reportsText } from '../../i18n/reports';
import { timetableText } from '../../i18n/timetable';
import { colors, cx, outline, space } from '../../theme';
import { FigureLink } from './FigureLink';
import type { ReportPart, ReportView } from './useReport';

const FIRST_LISTED = 5;

/** How full a class is. The figures always stand beside it in words. */
export function SeatsBar({
  seats,
  capacity,
}: {
  seats: number;
  capacity: number;
}) {
  return (
    <View aria-hidden style={styles.bar}>
      <View
        style={[
          cx(styles, 'taken', { full: seats >= capacity }),
          { flexGrow: seats },
        ]}
      />
      <View style={{ flexGrow: capacity - seats }} />
    </View>
  );
}

export function NoClassFigures({ view }: { view: ReportView }) {
  const t = useText(reportsText);
  const timetable = useText(timetableText);
  const navigation = useNavigation();
  // A new class would go to the branch being worked at.
  const here = view.asked.id === useAdminBranchId();
  return (
    <Card>
      <EmptyState
        icon={LayoutGrid}
        title={t('noClasses')}
        hint={t('noClassesHint')}
        action={
          here
            ? {
                label: timetable('newClass'),
                onPress: () => navigation.navigate('NewClass'),
              }
            : undefined
        }
      />
    </Card>
  );
}

export function ClassFigures({ view, report: { classes } }: ReportPart) {
  const t = useText(reportsText);
  const common = useText(commonText);
  const language = useLanguage();
  const [count, setCount] = useState(FIRST_LISTED);
  if (classes.length === 0) return <NoClassFigures view={view} />;
  return (
    <Menu>
      {classes.slice(0, count).map(each => {
        const { id: classId, branchId, seats, capacity, waiting } = each;
        const name = classAndSlot(each, language);
        const link = (list: ReportList, text: string) => (
          <FigureLink
            of={name}
            text={text}
            onPress={() => view.openList(list, { branchId, classId })}
          />
        );
        return (
          <Stack key={classId} gap={0} style={styles.row}>
            <Text bold style={styles.name}>
              {view.ofAll ? `${name} · ${each.branchName}` : name}
            </Text>
            <SeatsBar {...each} />
            <Row wrap gap={space.gap} style={styles.links}>
              {link('seats', t('seatsOf', { seats, capacity }))}
              {waiting > 0 && link('waiting', t('waiting', { count: waiting }))}
              {MARKS.some(mark => each[mark] > 0) &&
                link(
                  'attendance',
                  t('attending', { share: attendanceRate(each) }),
                )}
            </Row>
          </Stack>
        );
      })}
      {classes.length > count && (
        <Link
          label={common('showMore')}
          onPress={() => setCount(count + PAGE_SIZE)}
        />
      )}
    </Menu>
  );
}

const styles = StyleSheet.create({
  bar: { ...outline, height: 14, flexDirection: 'row', alignSelf: 'stretch' },
  taken: { backgroundColor: colors.blue },
  full: { backgroundColor: colors.green },
  row: { paddingHorizontal: space.card, paddingTop: space.gap },
  name: { marginBottom: 6 },
  links: { rowGap: 0 },
});
