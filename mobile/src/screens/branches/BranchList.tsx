import { type Branch, findBranches, type Page } from '@hoopbell/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import type { Read } from '../../api/useRead';
import {
  ChoiceCard,
  EmptyState,
  Loaded,
  Stack,
  TextField,
} from '../../components';
import { useText } from '../../i18n';
import { familyText } from '../../i18n/family';

interface Props {
  branches: Read<Page<Branch>>;
  chosenId: string | undefined;
  onChoose(branch: Branch): void;
}

/** Searched on the phone by the server's own rule, so results keep up with typing. */
export function BranchList({ branches, chosenId, onChoose }: Props) {
  const t = useText(familyText);
  const [query, setQuery] = useState('');

  function results({ items }: Page<Branch>) {
    const matches = findBranches(query, items);
    if (items.length === 0)
      return (
        <EmptyState
          icon={MapPin}
          title={t('noBranches')}
          hint={t('noBranchesHint')}
        />
      );
    if (matches.length === 0)
      return (
        <EmptyState
          icon={Search}
          title={t('noMatch')}
          hint={t('noMatchHint')}
          action={{ label: t('showAll'), onPress: () => setQuery('') }}
        />
      );
    return (
      <Stack role="radiogroup" aria-label={t('branches')}>
        {matches.map(branch => (
          <ChoiceCard
            key={branch.id}
            title={branch.name}
            hint={[branch.district, branch.address].join('\n').trim()}
            selected={branch.id === chosenId}
            onPress={() => onChoose(branch)}
          />
        ))}
      </Stack>
    );
  }

  return (
    <>
      <TextField
        icon={Search}
        label={t('searchBranches')}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        enterKeyHint="search"
      />
      <Loaded read={branches}>{results}</Loaded>
    </>
  );
}
