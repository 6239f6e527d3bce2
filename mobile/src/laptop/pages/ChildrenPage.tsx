import { listWords } from '@hoopbell/domain';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Send from 'lucide-react-native/icons/send';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import {
  Badge,
  Button,
  IconButton,
  Loaded,
  Row,
  Stack,
} from '../../components';
import { useFormats, useLanguage, useText } from '../../i18n';
import { childrenText } from '../../i18n/children';
import { directoryText } from '../../i18n/directory';
import { laptopText } from '../../i18n/laptop';
import type { ScreenProps } from '../../navigation/routes';
import {
  ChildrenSearchField,
  ClassFilter,
  GroupTabs,
  JoinCounters,
  NoListedChildren,
  NoListedFamilies,
} from '../../screens/children/ChildrenFilters';
import {
  type ChildrenList,
  useBranchClasses,
  useChildren,
} from '../../screens/children/useChildren';
import { useFamilyRecord } from '../../screens/children/useFamilyRecord';
import { useReportWords } from '../../screens/reports/useReport';
import { HeaderSlot, Pane, SplitScreen } from '../SplitScreen';
import { nextPageOf, Table } from '../Table';
import { FamilyAtDesk } from './FamilyPage';

const BADGES = {
  joined: { fill: 'green', icon: Check },
  invited: { icon: Send },
  not_invited: { fill: 'yellow' },
} as const;

interface Selected {
  familyId: string;
  childId?: string;
}

function FamilyPane({
  familyId,
  childId,
  onClose,
}: Selected & { onClose(): void }) {
  const read = useFamilyRecord(familyId);
  return (
    <Pane title={useText(directoryText)('family')} onClose={onClose}>
      <FamilyAtDesk read={read} childId={childId} />
    </Pane>
  );
}

type TableProps = ChildrenList & {
  selectedId?: string;
  select(row: Selected): void;
};

function ChildrenTable({ selectedId, select, ...children }: TableProps) {
  const t = useText(childrenText);
  const laptop = useText(laptopText);
  const heading = useReportWords();
  const word = listWords(useLanguage());
  const f = useFormats();
  const { labelsOf } = useBranchClasses();
  const { list } = children;
  return (
    <Loaded read={list} skeleton={[320]}>
      {items =>
        items.length > 0 ? (
          <Table
            label={t('title')}
            rows={items}
            keyOf={child => child.id}
            selectedKey={selectedId}
            openerOf={child => () =>
              select({ familyId: child.familyId, childId: child.id })
            }
            more={nextPageOf(list)}
            columns={[
              {
                heading: t('child'),
                look: 'strong',
                render: child => child.name,
              },
              {
                heading: laptop('grade'),
                share: 0.7,
                spare: true,
                render: child => f.grade(child.grade),
              },
              {
                heading: t('class'),
                share: 1.1,
                render: ({ classIds }) =>
                  classIds.length > 0 ? labelsOf(classIds) : t('noClass'),
              },
              {
                heading: heading('guardian'),
                share: 1.2,
                spare: true,
                render: child => child.guardianName,
              },
              {
                heading: heading('phone'),
                width: 124,
                look: 'quiet',
                render: child => child.phone,
              },
              {
                heading: word('app'),
                width: 112,
                spare: true,
                render: ({ joinState }) => (
                  <Badge label={word(joinState)} {...BADGES[joinState]} />
                ),
              },
            ]}
          />
        ) : (
          <NoListedChildren {...children} />
        )
      }
    </Loaded>
  );
}

function FamiliesTable({ selectedId, select, ...children }: TableProps) {
  const t = useText(childrenText);
  const directory = useText(directoryText);
  const heading = useReportWords();
  const f = useFormats();
  const { families } = children;
  return (
    <Loaded read={families} skeleton={[320]}>
      {items =>
        items.length > 0 ? (
          <Table
            label={directory(children.group)}
            rows={items}
            keyOf={family => family.id}
            selectedKey={selectedId}
            openerOf={family => () => select({ familyId: family.id })}
            more={nextPageOf(families)}
            columns={[
              {
                heading: t('child'),
                look: 'strong',
                render: family => family.childNames.join(', '),
              },
              {
                heading: heading('guardian'),
                spare: true,
                render: family =>
                  family.deleted ? directory('deleted') : family.name,
              },
              {
                heading: heading('phone'),
                width: 124,
                look: 'quiet',
                render: family => family.phone,
              },
              {
                heading: heading('owed'),
                width: 104,
                right: true,
                render: family => f.won(family.owed),
              },
            ]}
          />
        ) : (
          <NoListedFamilies {...children} />
        )
      }
    </Loaded>
  );
}

export function ChildrenPage({ navigation }: ScreenProps<'Children'>) {
  const t = useText(childrenText);
  const children = useChildren();
  const { list, group, total, branchIsEmpty } = children;
  // The pane outlasts its row, so that a child who was ended by mistake can be taken back there.
  const [opened, open] = useState<Selected & { group: string }>();
  const selected = opened?.group === group ? opened : undefined;
  const selectedId = selected?.childId ?? selected?.familyId;
  const byChild = group === 'enrolled';
  const Listed = byChild ? ChildrenTable : FamiliesTable;
  return (
    <SplitScreen
      title={t('title')}
      subtitle={total ? t('count', { count: total }) : undefined}
      read={children.read}
      actions={
        <>
          <HeaderSlot>
            <GroupTabs {...children} />
          </HeaderSlot>
          <IconButton
            icon={Download}
            label={t('export')}
            disabled={children.exporting || !list.data?.length}
            onPress={children.exportList}
          />
          <Button
            small
            kind="secondary"
            icon={FileSpreadsheet}
            label={t('import')}
            onPress={() => navigation.navigate('Import')}
          />
          <Button
            small
            main
            icon={UserPlus}
            label={t('addFamily')}
            onPress={() => navigation.navigate('NewFamily')}
          />
        </>
      }
      pane={
        selected && (
          <FamilyPane
            key={selectedId}
            familyId={selected.familyId}
            childId={selected.childId}
            onClose={() => open(undefined)}
          />
        )
      }
    >
      <Row align="flex-end">
        <Stack grow>
          <ChildrenSearchField {...children} />
        </Stack>
        {byChild && !branchIsEmpty && <ClassFilter {...children} />}
      </Row>
      <JoinCounters {...children} />
      <Listed
        {...children}
        selectedId={selectedId}
        select={row => open({ ...row, group })}
      />
    </SplitScreen>
  );
}
