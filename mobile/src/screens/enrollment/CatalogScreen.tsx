import { enrollmentApi } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useRead } from '../../api/useRead';
import {
  Card,
  ChildChips,
  EmptyState,
  Loaded,
  MenuRow,
  Screen,
} from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useChosenChild } from '../../hooks/useChosenChild';
import { useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { enrollmentText } from '../../i18n/enrollment';
import { useCurrentBranch } from '../branches/useCurrentBranch';
import { ClassList } from './ClassList';
import { Dropdown } from './Dropdown';
import { FamilyRefusal } from './FamilyRefusal';

const SKELETON = [44, 44, 156, 156];

export function CatalogScreen() {
  const t = useText(enrollmentText);
  const common = useText(commonText);
  const navigation = useNavigation();
  const { currentBranchId: id } = useAccount();
  const { children, child } = useChosenChild();
  const classes = useRead(enrollmentApi.classes, { id });
  const branch = useCurrentBranch();
  const changeBranch = () => navigation.navigate('BranchPicker');

  const whoFor = child ? (
    <ChildChips />
  ) : (
    <Card flush tone="info">
      <MenuRow
        icon={UserPlus}
        fill="blue"
        title={common('addChild')}
        hint={common('noChildrenHint')}
        onPress={() => navigation.navigate('ChildForm', {})}
      />
    </Card>
  );

  return (
    <Screen
      title={common('Classes')}
      read={classes}
      actions={
        <Dropdown
          icon={MapPin}
          label={t('changeBranch')}
          value={branch?.name ?? t('branch')}
          onPress={changeBranch}
        />
      }
    >
      <Loaded read={classes} skeleton={SKELETON}>
        {({ items, family }) =>
          items.length === 0 ? (
            <EmptyState
              icon={LayoutGrid}
              title={t('noClasses')}
              hint={t('noClassesHint')}
              action={{ label: t('changeBranch'), onPress: changeBranch }}
            />
          ) : (
            <Loaded read={children} skeleton={SKELETON}>
              {() => (
                <>
                  {whoFor}
                  <FamilyRefusal family={family} />
                  <ClassList classes={items} child={child} family={family} />
                </>
              )}
            </Loaded>
          )
        }
      </Loaded>
    </Screen>
  );
}
