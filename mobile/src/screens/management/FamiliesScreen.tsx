import {
  FAMILY_GROUPS,
  type FamilyGroup,
  type FamilySummary,
  managementApi,
} from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import { useEffect, useState } from 'react';
import { usePagedRead } from '../../api/useRead';
import {
  Avatar,
  Card,
  EmptyState,
  Icon,
  PagedList,
  Row,
  Screen,
  Segmented,
  Stack,
  Text,
  TextField,
} from '../../components';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useFormats, useText } from '../../i18n';
import { directoryText } from '../../i18n/directory';
import { space } from '../../theme';

/** How long typing pauses before it is searched for. */
const PAUSE_MS = 250;

export function FamiliesScreen() {
  const t = useText(directoryText);
  const id = useAdminBranchId();
  const [group, setGroup] = useState<FamilyGroup>('enrolled');
  const [typed, setTyped] = useState('');
  const [q, setQ] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQ(typed.trim()), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  const families = usePagedRead(managementApi.families, { id, q, group });
  const sought = q ? 'matching' : group;

  return (
    <Screen title={t('families')} read={families}>
      <TextField
        icon={Search}
        label={t('search')}
        value={typed}
        onChangeText={setTyped}
        error={families.error?.fields.q}
        autoCorrect={false}
        enterKeyHint="search"
      />
      <Segmented
        tabs
        label={t('families')}
        options={FAMILY_GROUPS.map(value => ({ value, label: t(value) }))}
        value={group}
        onChange={setGroup}
      />
      <PagedList
        read={families}
        empty={
          <EmptyState
            icon={q ? Search : Users}
            title={t(`none_${sought}`)}
            hint={t(`hint_${sought}`)}
          />
        }
      >
        {family => <FamilyCard family={family} />}
      </PagedList>
    </Screen>
  );
}

function FamilyCard({ family }: { family: FamilySummary }) {
  const t = useText(directoryText);
  const f = useFormats();
  const navigation = useNavigation();
  return (
    <Card
      onPress={() => navigation.navigate('Family', { parentId: family.id })}
    >
      <Row gap={space.gap}>
        <Avatar name={family.name} />
        <Stack grow gap={0}>
          <Text variant="title">{family.name}</Text>
          <Text>{family.childNames.join(', ')}</Text>
          <Text variant="secondary">{family.phone}</Text>
          {family.owed > 0 && (
            <Text variant="secondary" bold color="warning">
              {t('owes', { amount: f.won(family.owed) })}
            </Text>
          )}
        </Stack>
        <Icon glyph={ChevronRight} />
      </Row>
    </Card>
  );
}
