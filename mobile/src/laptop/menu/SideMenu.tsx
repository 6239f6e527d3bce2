import { may } from '@hoopbell/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ComponentProps, memo, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Avatar, CountBadge, Icon, Stack, Text, Touch } from '../../components';
import { Wordmark } from '../../components/art/Wordmark';
import { useAccount, useWorkplace } from '../../hooks/useAccount';
import type { Laptop } from '../../hooks/useLaptop';
import { useFormats, useText } from '../../i18n';
import { laptopText } from '../../i18n/laptop';
import { staffText } from '../../i18n/staff';
import { useDutyName } from '../../screens/staff/DutyPicker';
import { WorkplaceSheet } from '../../screens/staff/Workplace';
import { colors, cx, outline, size, space, tones } from '../../theme';
import { useHover } from '../useHover';
import { ChildSearch } from './ChildSearch';
import { type MenuEntry, sectionIn } from './entries';
import { useSideMenu } from './useSideMenu';

function Entry({
  label,
  current,
  onPress,
  children,
}: {
  label?: string;
  current: boolean;
  onPress(): void;
  children: ReactNode;
}) {
  const { hovered, watch } = useHover();
  return (
    <Touch
      aria-label={label}
      aria-current={current && 'page'}
      onPress={() => onPress()}
      style={cx(styles, 'entry', { hovered, current })}
      {...watch}
    >
      {children}
    </Touch>
  );
}

function WorkplaceBox() {
  const t = useText(staffText);
  const f = useFormats();
  const name = f.branch(useWorkplace()?.name ?? '');
  const [choosing, setChoosing] = useState(false);
  const named = (
    <>
      <Icon glyph={MapPin} size={16} />
      <Stack grow>
        <Text variant="secondary" bold>
          {name}
        </Text>
      </Stack>
    </>
  );
  if (useAccount().workplaces.length < 2)
    return <View style={[styles.entry, styles.place]}>{named}</View>;
  return (
    <>
      <Touch
        aria-label={`${name}: ${t('switch')}`}
        onPress={() => setChoosing(true)}
        style={[styles.entry, outline]}
      >
        {named}
        <Icon glyph={ChevronDown} size={16} />
      </Touch>
      {choosing && <WorkplaceSheet onClose={() => setChoosing(false)} />}
    </>
  );
}

type Props = ComponentProps<Laptop['SideMenu']>;

// The menu is drawn again at every change of screen, and of its parts only those that change.

const Top = memo(({ onOpened }: Pick<Props, 'onOpened'>) => (
  <Stack gap={space.chip} style={styles.part}>
    <Wordmark bare />
    <WorkplaceBox />
    {may(useAccount().duty, 'families.manage') && (
      <ChildSearch onOpened={onOpened} />
    )}
  </Stack>
));

interface Choosable {
  current: boolean;
  open(to: MenuEntry['to']): void;
}

const SectionEntry = memo(
  ({
    to,
    label,
    icon,
    count,
    current,
    open,
  }: MenuEntry & Choosable & { count: number }) => {
    const t = useText(laptopText);
    const color = current ? 'white' : undefined;
    return (
      <Entry
        label={count > 0 ? t('waitingIn', { name: t(label), count }) : t(label)}
        current={current}
        onPress={() => open(to)}
      >
        <Icon glyph={icon} color={color} />
        <Stack grow>
          <Text bold color={color}>
            {t(label)}
          </Text>
        </Stack>
        {count > 0 && <CountBadge count={count} />}
      </Entry>
    );
  },
);

const AccountEntry = memo(({ current, open }: Choosable) => {
  const t = useText(laptopText);
  const dutyName = useDutyName();
  const { name, duty } = useAccount();
  const color = current ? 'white' : undefined;
  return (
    <Entry current={current} onPress={() => open('MyPage')}>
      <Avatar name={name} size={32} />
      <Stack grow gap={0}>
        <Text bold color={color}>
          {name}
        </Text>
        <Text variant="secondary" color={color}>
          {duty && t('account', { duty: dutyName(duty) })}
        </Text>
      </Stack>
    </Entry>
  );
});

export function SideMenu({ state, onOpened }: Props) {
  const t = useText(laptopText);
  const { entries, clicked, open } = useSideMenu(onOpened);
  const section = clicked ?? sectionIn(state);
  return (
    <View
      role="navigation"
      aria-label={t('menu')}
      aria-busy={Boolean(clicked)}
      style={styles.menu}
    >
      <Top onOpened={onOpened} />
      <ScrollView contentContainerStyle={styles.entries}>
        {entries.map(entry => (
          <SectionEntry
            key={entry.to}
            {...entry}
            current={entry.to === section}
            open={open}
          />
        ))}
      </ScrollView>
      <View style={styles.part}>
        <AccountEntry current={section === 'MyPage'} open={open} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  menu: {
    width: 216,
    borderRightWidth: size.border,
    borderColor: colors.ink,
    backgroundColor: colors.white,
  },
  part: { paddingHorizontal: space.gap, paddingVertical: space.chip },
  entries: { paddingHorizontal: space.gap, paddingVertical: size.border },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingHorizontal: 10,
    borderWidth: size.border,
    borderColor: colors.clear,
  },
  place: { minHeight: 32 },
  hovered: { backgroundColor: tones.info.tint },
  current: { ...outline, backgroundColor: colors.blue },
});
