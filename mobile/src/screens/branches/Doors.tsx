import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { Columns, Menu, MenuRow, Section } from '../../components';

type Routes = ReactNavigation.RootParamList;

type Door = ComponentProps<typeof MenuRow> & {
  /** Always on a phone's menu. Any other door is under More. */
  daily?: boolean;
  /** The branch uses this feature, which puts its door on the menu as well. */
  inUse?: boolean;
} & {
    [Name in keyof Routes]: { to: Name; params?: Routes[Name] };
  }[keyof Routes];

export interface DoorGroup {
  title: string;
  doors: Door[];
}

export const doorsWhere = (
  groups: DoorGroup[],
  keeps: (door: Door) => unknown,
) =>
  groups
    .map(group => ({ ...group, doors: group.doors.filter(keeps) }))
    .filter(group => group.doors.length > 0);

/** A menu of screens for each group; on a laptop, in two columns. */
export function Doors({ groups }: { groups: DoorGroup[] }) {
  const navigation = useNavigation();
  const menus = groups.map(({ title, doors }) => (
    <Section key={title} title={title}>
      <Menu>
        {doors.map(door => (
          <MenuRow
            key={door.to}
            {...door}
            onPress={() =>
              navigation.dispatch(CommonActions.navigate(door.to, door.params))
            }
          />
        ))}
      </Menu>
    </Section>
  ));
  const half = Math.ceil(menus.length / 2);
  return (
    <Columns>
      <>{menus.slice(0, half)}</>
      <>{menus.slice(half)}</>
    </Columns>
  );
}
