import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {
  Button,
  Footer,
  IconButton,
  Loaded,
  Menu,
  PagedList,
  Row,
  Screen,
} from '../../components';
import { useText } from '../../i18n';
import { childrenText } from '../../i18n/children';
import { commonText } from '../../i18n/common';
import type { ScreenProps } from '../../navigation/routes';
import {
  ChildrenSearchField,
  ClassFilter,
  GroupTabs,
  JoinCounters,
  NoListedChildren,
  NoListedFamilies,
} from './ChildrenFilters';
import { ListedChildRow } from './ListedChildRow';
import { ListedFamily } from './ListedFamily';
import {
  type ChildrenList,
  useBranchClasses,
  useChildren,
} from './useChildren';

export function ChildrenScreen({ navigation }: ScreenProps<'Children'>) {
  const t = useText(childrenText);
  const children = useChildren();
  const { list, total, branchIsEmpty } = children;

  return (
    <Screen
      title={t('title')}
      subtitle={total ? t('count', { count: total }) : undefined}
      read={children.read}
      actions={
        Boolean(list.data?.length) && (
          <IconButton
            icon={Download}
            label={t('export')}
            disabled={children.exporting}
            onPress={children.exportList}
          />
        )
      }
      footer={
        <Footer>
          <Row gap={10} align="stretch">
            <Button
              main={branchIsEmpty}
              kind={branchIsEmpty ? 'primary' : 'secondary'}
              flex={branchIsEmpty ? 3 : 2}
              icon={FileSpreadsheet}
              label={t('import')}
              onPress={() => navigation.navigate('Import')}
            />
            <Button
              main={!branchIsEmpty}
              kind={branchIsEmpty ? 'secondary' : 'primary'}
              flex={3}
              icon={UserPlus}
              label={t('addFamily')}
              onPress={() => navigation.navigate('NewFamily')}
            />
          </Row>
        </Footer>
      }
    >
      <ChildrenSearchField {...children} />
      <GroupTabs {...children} />
      {children.group === 'enrolled' ? (
        <Enrolled {...children} />
      ) : (
        <PagedList
          read={children.families}
          empty={<NoListedFamilies {...children} />}
        >
          {family => <ListedFamily family={family} />}
        </PagedList>
      )}
    </Screen>
  );
}

function Enrolled(children: ChildrenList) {
  const common = useText(commonText);
  const { labelsOf } = useBranchClasses();
  const { list, branchIsEmpty, showsJoining } = children;
  return (
    <>
      {!branchIsEmpty && (
        <>
          <ClassFilter {...children} />
          <JoinCounters {...children} />
        </>
      )}
      <Loaded read={list} skeleton={[64, 64, 64, 64]}>
        {items =>
          items.length > 0 ? (
            <Menu>
              {items.map(child => (
                <ListedChildRow
                  key={child.id}
                  child={child}
                  classes={labelsOf(child.classIds)}
                  showsJoining={showsJoining}
                />
              ))}
            </Menu>
          ) : (
            <NoListedChildren {...children} />
          )
        }
      </Loaded>
      {list.hasNextPage && (
        <Button
          kind="secondary"
          label={common('showMore')}
          busy={list.isFetchingNextPage}
          onPress={list.fetchNextPage}
        />
      )}
    </>
  );
}
