import { type ManagedClass, classesApi, WEEK } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useRead } from '../../api/useRead';
import {
  Badge,
  Button,
  Card,
  EmptyState,
  Footer,
  Icon,
  Loaded,
  Row,
  Screen,
  Section,
  Text,
} from '../../components';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useFormats, useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { timetableText } from '../../i18n/timetable';
import type { ScreenProps } from '../../navigation/routes';
import { ClassSummary } from '../enrollment/ClassSummary';
import { RetireSheet } from './RetireSheet';

/** The branch's classes, and what pressing one does. The screen renders `sheet`. */
export function useTimetable() {
  const navigation = useNavigation();
  const read = useRead(classesApi.timetable, { id: useAdminBranchId() });
  const classes = read.data?.items ?? [];
  // All that can change about a retired class is that it ends sooner.
  const [retired, setRetired] = useState<ManagedClass>();
  const open = (academyClass: ManagedClass) =>
    academyClass.active
      ? navigation.navigate('EditClass', { classId: academyClass.id })
      : setRetired(academyClass);
  return {
    read,
    classes,
    open,
    sheet: retired && (
      <RetireSheet
        academyClass={retired}
        onClose={() => setRetired(undefined)}
      />
    ),
  };
}

export function TimetableScreen({ navigation }: ScreenProps<'Timetable'>) {
  const t = useText(timetableText);
  const f = useFormats();
  const { read, classes, open, sheet } = useTimetable();
  const classesOn = (weekday: number) =>
    classes.filter(academyClass => academyClass.weekday === weekday);

  return (
    <Screen
      title={t('classes')}
      subtitle={classes.length > 0 && t('weekly', { count: classes.length })}
      read={read}
      footer={
        <Footer>
          <Button
            main
            icon={Plus}
            label={t('newClass')}
            onPress={() => navigation.navigate('NewClass')}
          />
        </Footer>
      }
    >
      <Loaded read={read} skeleton={[124, 124, 124]}>
        {() =>
          classes.length === 0 && (
            <EmptyState
              icon={LayoutGrid}
              title={t('none')}
              hint={t('noneHint')}
            />
          )
        }
      </Loaded>
      {WEEK.filter(weekday => classesOn(weekday).length > 0).map(weekday => (
        <Section key={weekday} title={f.longWeekday(weekday)}>
          {classesOn(weekday).map(academyClass => (
            <ClassCard
              key={academyClass.id}
              academyClass={academyClass}
              onPress={() => open(academyClass)}
            />
          ))}
        </Section>
      ))}
      {sheet}
    </Screen>
  );
}

function ClassCard({
  academyClass,
  onPress,
}: {
  academyClass: ManagedClass;
  onPress(): void;
}) {
  const t = useText(timetableText);
  const common = useText(commonText);
  const f = useFormats();
  const { meetsUntil } = academyClass;
  return (
    <Card onPress={onPress}>
      <ClassSummary academyClass={academyClass} muted={!academyClass.active} />
      <Row>
        <Row grow wrap>
          <Badge label={common(academyClass.type)} />
          <Text bold>{f.won(academyClass.monthlyFee)}</Text>
          {meetsUntil && (
            <Badge
              fill="yellow"
              label={t('endsOn', { date: f.shortDate(meetsUntil) })}
            />
          )}
        </Row>
        <Icon glyph={ChevronRight} />
      </Row>
    </Card>
  );
}
