import { deskApi, type FoundChild } from '@hoopbell/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useRead } from '../../api/useRead';
import {
  Avatar,
  Badge,
  Icon,
  LiveText,
  Loaded,
  Menu,
  Sheet,
  Stack,
  Text,
  TextField,
  Touch,
} from '../../components';
import { useAccount, useAdminBranchId } from '../../hooks/useAccount';
import { useLaptop } from '../../hooks/useLaptop';
import { useTypedSearch } from '../../hooks/useTypedSearch';
import { useFormats, useText } from '../../i18n';
import { directoryText } from '../../i18n/directory';
import { laptopText } from '../../i18n/laptop';
import { useOpenLink } from '../../screens/inbox/useOpenLink';
import { colors, cx, outline, size, space, tones } from '../../theme';
import { useKeys } from '../useKeys';
import { KeyCap, KeyGuide } from './KeyGuide';

function Found({
  child,
  chosen,
  onPress,
}: {
  child: FoundChild;
  chosen: boolean;
  onPress(): void;
}) {
  const t = useText(laptopText);
  const directory = useText(directoryText);
  const f = useFormats();
  const { name, grade, classTitles, contact, tie, owed } = child;
  const { adminBranchId, workplaces } = useAccount();
  const elsewhere = workplaces.find(
    ({ id }) => id === child.branchId && id !== adminBranchId,
  );
  return (
    <Touch
      aria-current={chosen}
      onPress={() => onPress()}
      style={cx(styles, 'box', 'found', { chosen })}
    >
      <Avatar name={name} size={32} />
      <Stack grow gap={0}>
        <Text bold>{[name, f.grade(grade), ...classTitles].join(' · ')}</Text>
        <Text variant="secondary">{`${contact.name} · ${contact.phone}`}</Text>
      </Stack>
      {elsewhere && <Badge fill="blue" label={elsewhere.name} />}
      {tie !== 'seated' && <Badge label={t(tie)} />}
      {owed > 0 && (
        <Badge
          fill="orange"
          label={directory('owes', { amount: f.won(owed) })}
        />
      )}
    </Touch>
  );
}

function SearchSheet({
  onPick,
  onClose,
}: {
  onPick(child: FoundChild): void;
  onClose(): void;
}) {
  const t = useText(laptopText);
  const id = useAdminBranchId();
  const { q, field } = useTypedSearch();
  const read = useRead(deskApi.find, q ? { id, q, allBranches: true } : null);
  const { items = [], total = 0 } = read.data ?? {};
  const [chosenId, choose] = useState<string>();
  const chosen = items.find(child => child.id === chosenId) ?? items[0];
  const step = (by: number) =>
    chosen && choose(items.at((items.indexOf(chosen) + by) % items.length)?.id);
  useKeys({ up: () => step(-1), down: () => step(1) }, { ofSheet: true });

  // Enter may come before the answer. It then opens a sole match, and leaves several to be looked at.
  const [entered, setEntered] = useState<string>();
  const answered = read.data !== undefined && q === field.value.trim();
  const sole =
    answered && entered === field.value && total === 1 ? chosen : undefined;
  const pick = useEffectEvent(onPick);
  useEffect(() => {
    if (sole) pick(sole);
  }, [sole]);

  function outcome() {
    if (!read.data) return t('findHint');
    if (total === 0) return t('notFound');
    return `${t(total > items.length ? 'foundMore' : 'found', { count: total, shown: items.length })} · Enter: ${chosen?.name}`;
  }

  return (
    <Sheet title={t('find')} onClose={onClose}>
      <TextField
        autoFocus
        autoComplete="off"
        submitBehavior="submit"
        icon={Search}
        label={t('findBy')}
        error={read.error?.fields.q}
        onSubmitEditing={() =>
          answered ? chosen && onPick(chosen) : setEntered(field.value)
        }
        {...field}
      />
      <LiveText variant="secondary">{outcome()}</LiveText>
      {!q && <KeyGuide />}
      {Boolean(q) && !read.error?.fields.q && (
        <Loaded read={read} skeleton={[56]}>
          {() =>
            total > 0 && (
              <Menu>
                {items.map(child => (
                  <Found
                    key={child.id}
                    child={child}
                    chosen={child === chosen}
                    onPress={() => onPick(child)}
                  />
                ))}
              </Menu>
            )
          }
        </Loaded>
      )}
    </Sheet>
  );
}

/** Opens a child's family above whatever is being done, so that Back returns to it. */
export function ChildSearch({ onOpened }: { onOpened(): void }) {
  const t = useText(laptopText);
  const navigation = useNavigation();
  const here = useAdminBranchId();
  const openLink = useOpenLink();
  const [searching, setSearching] = useState(false);
  useKeys({ search: () => setSearching(true) });

  function open({ id, tie, waitsFor, familyId, branchId }: FoundChild) {
    setSearching(false);
    if (branchId !== here)
      return openLink(
        tie === 'waiting' && waitsFor
          ? { to: 'waitlist', classId: waitsFor }
          : { to: 'family', parentId: familyId },
        branchId,
      );
    navigation.dispatch(
      tie === 'waiting'
        ? StackActions.push('Waitlist', { classId: waitsFor })
        : StackActions.push('Family', { parentId: familyId, childId: id }),
    );
    // A sheet that closes gives the focus back to where it was.
    requestAnimationFrame(onOpened);
  }

  return (
    <>
      <Touch onPress={() => setSearching(true)} style={[styles.box, outline]}>
        <Icon glyph={Search} size={16} />
        <Stack grow>
          <Text variant="secondary">{t('search')}</Text>
        </Stack>
        <KeyCap name={useLaptop()?.keyNames.search} />
      </Touch>
      {searching && (
        <SearchSheet onPick={open} onClose={() => setSearching(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingHorizontal: 10,
  },
  found: { paddingVertical: 6 },
  chosen: {
    backgroundColor: tones.info.tint,
    boxShadow: `inset ${size.shadow}px 0 0 ${colors.blue}`,
  },
});
