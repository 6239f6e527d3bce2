import type { FamilySummary } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Avatar, Card, Icon, Row, Stack, Text } from '../../components';
import { useFormats, useText } from '../../i18n';
import { directoryText } from '../../i18n/directory';
import { space } from '../../theme';

export function ListedFamily({ family }: { family: FamilySummary }) {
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
          <Text variant="title">
            {family.deleted ? t('deleted') : family.name}
          </Text>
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
