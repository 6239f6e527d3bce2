import { FAMILY_GROUPS, type JoinState, listWords } from '@hoopbell/domain';
import Search from 'lucide-react-native/icons/search';
import Send from 'lucide-react-native/icons/send';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import {
  Button,
  Chips,
  Counter,
  EmptyState,
  Row,
  Segmented,
  Sheet,
  TextField,
} from '../../components';
import { useLanguage, useText } from '../../i18n';
import { childrenText } from '../../i18n/children';
import { directoryText } from '../../i18n/directory';
import type { Tone } from '../../theme';
import { Dropdown } from '../enrollment/Dropdown';
import { InviteAllSheet } from './InviteAllSheet';
import {
  type ChildrenList,
  someToInvite,
  useBranchClasses,
} from './useChildren';

const TONES: Record<JoinState, Tone> = {
  joined: 'success',
  invited: 'info',
  not_invited: 'warning',
};

export function ChildrenSearchField({ read, searchField }: ChildrenList) {
  const directory = useText(directoryText);
  return (
    <TextField
      icon={Search}
      label={directory('search')}
      error={read.error?.fields.q}
      {...searchField}
    />
  );
}

export function GroupTabs({ group, chooseGroup }: ChildrenList) {
  const directory = useText(directoryText);
  return (
    <Segmented
      tabs
      label={useText(childrenText)('title')}
      options={FAMILY_GROUPS.map(value => ({ value, label: directory(value) }))}
      value={group}
      onChange={chooseGroup}
    />
  );
}

export function ClassFilter({ counts, narrowing, chooseClass }: ChildrenList) {
  const t = useText(childrenText);
  const { classes, labelsOf } = useBranchClasses();
  const [sheet, setSheet] = useState<'class' | 'invite'>();
  const close = () => setSheet(undefined);
  const { classId } = narrowing;

  return (
    <>
      <Row spread>
        <Dropdown
          label={t('class')}
          value={classId ? labelsOf([classId]) : t('allClasses')}
          onPress={() => setSheet('class')}
        />
        {someToInvite(counts) && (
          <Button
            small
            kind="accent"
            icon={Send}
            label={t('inviteAll')}
            onPress={() => setSheet('invite')}
          />
        )}
      </Row>

      {sheet === 'invite' && counts && (
        <InviteAllSheet narrowing={narrowing} counts={counts} onClose={close} />
      )}
      {sheet === 'class' && (
        <Sheet title={t('class')} onClose={close}>
          <Chips
            label={t('class')}
            options={[
              { value: null, label: t('allClasses') },
              ...classes.map(({ id, label }) => ({ value: id, label })),
            ]}
            value={classId ?? null}
            onChange={id => {
              chooseClass(id ?? undefined);
              close();
            }}
          />
        </Sheet>
      )}
    </>
  );
}

export function JoinCounters({
  counts,
  showsJoining,
  joinState,
  toggleJoinState,
}: ChildrenList) {
  const word = listWords(useLanguage());
  return (
    showsJoining &&
    counts && (
      <Row align="stretch">
        {counts.map(each => (
          <Counter
            key={each.joinState}
            count={each.children}
            label={word(each.joinState)}
            tone={TONES[each.joinState]}
            selected={each.joinState === joinState}
            onPress={() => toggleJoinState(each.joinState)}
          />
        ))}
      </Row>
    )
  );
}

export function NoListedChildren({ branchIsEmpty }: ChildrenList) {
  const t = useText(childrenText);
  return (
    <EmptyState
      icon={branchIsEmpty ? Users : Search}
      title={t(branchIsEmpty ? 'empty' : 'noMatch')}
      hint={t(branchIsEmpty ? 'emptyHint' : 'noMatchHint')}
    />
  );
}

export function NoListedFamilies({ group, narrowing: { q } }: ChildrenList) {
  const t = useText(directoryText);
  const sought = q || group === 'enrolled' ? 'matching' : group;
  return (
    <EmptyState
      icon={q ? Search : Users}
      title={t(`none_${sought}`)}
      hint={t(`hint_${sought}`)}
    />
  );
}
