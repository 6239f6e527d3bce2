import { type ListedChild, listWords } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Send from 'lucide-react-native/icons/send';
import { StyleSheet } from 'react-native';
import { Badge, Button, Icon, Row, Stack, Text, Touch } from '../../components';
import { useFormats, useLanguage, useText } from '../../i18n';
import { childrenText } from '../../i18n/children';
import { space } from '../../theme';
import { useFamilyInvitation } from '../invitations/useFamilyInvitation';

export function ListedChildRow({
  child,
  classes,
  showsJoining,
}: {
  child: ListedChild;
  classes: string;
  showsJoining: boolean;
}) {
  const t = useText(childrenText);
  const f = useFormats();
  const word = listWords(useLanguage());
  const navigation = useNavigation();
  const { name, familyId, guardianName, phone, joinState } = child;
  const invitation = useFamilyInvitation(familyId, phone);
  const joined = joinState === 'joined';
  const again = joinState === 'invited';

  return (
    <Row style={styles.row}>
      <Touch
        style={styles.child}
        onPress={() =>
          navigation.navigate('Family', {
            parentId: familyId,
            childId: child.id,
          })
        }
      >
        <Stack grow gap={0}>
          <Text variant="title">{name}</Text>
          <Text
            variant="secondary"
            color={child.classIds.length > 0 ? 'ink' : 'warning'}
          >
            {f.grade(child.grade)} ·{' '}
            {child.classIds.length > 0 ? classes : t('noClass')}
          </Text>
          <Row wrap style={styles.contact}>
            <Text variant="secondary">{guardianName}</Text>
            <Text variant="secondary">{phone}</Text>
          </Row>
        </Stack>
        {joined &&
          (showsJoining ? (
            <Badge fill="green" icon={Check} label={word('joined')} />
          ) : (
            <Icon glyph={ChevronRight} />
          ))}
      </Touch>
      {!joined && (
        <Button
          small
          kind="secondary"
          icon={again ? undefined : Send}
          label={t(again ? 'inviteAgain' : 'invite')}
          name={t(again ? 'inviteAgainOf' : 'inviteFamilyOf', { name })}
          busy={invitation.pending}
          onPress={invitation.send}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: space.gap },
  child: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.chip,
    paddingLeft: space.card,
    paddingVertical: 10,
  },
  contact: { rowGap: 0 },
});
