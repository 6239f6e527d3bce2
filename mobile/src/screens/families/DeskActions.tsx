import { type FamilyRecord, isSeated, seoulDay } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { Button, Card, Link, Row, Stack, Text } from '../../components';
import { useFormats, useText } from '../../i18n';
import { absencesText } from '../../i18n/absences';
import { childrenText } from '../../i18n/children';
import { space } from '../../theme';
import { useFamilyInvitation } from '../invitations/useFamilyInvitation';

/** For a family that the desk entered, until it joins. */
export function NotJoinedCard({
  family: { id, phone, consentAt, invitations },
}: {
  family: FamilyRecord;
}) {
  const t = useText(childrenText);
  const f = useFormats();
  const navigation = useNavigation();
  const invitation = useFamilyInvitation(id, phone);
  return (
    <Card tone="info">
      <Stack gap={2}>
        <Text variant="title">{t('notJoined')}</Text>
        <Text variant="secondary">{t('notJoinedHint')}</Text>
        <Text
          variant="secondary"
          bold
          color={consentAt ? 'success' : 'warning'}
        >
          {consentAt
            ? t('consentOn', { date: f.fullDate(seoulDay(consentAt)) })
            : t('noConsent')}
        </Text>
      </Stack>
      <Stack gap={space.chip}>
        {invitations.length === 0 && (
          <Button
            small
            icon={MessageSquareText}
            label={t('textInvitation')}
            busy={invitation.pending}
            onPress={invitation.send}
          />
        )}
        <Button
          small
          kind="secondary"
          icon={Pencil}
          label={t('correctContact')}
          onPress={() =>
            navigation.navigate('CorrectContact', { familyId: id })
          }
        />
      </Stack>
    </Card>
  );
}

export function ChildActions({
  child: { id: childId, familyId, name, correctable, enrollments },
}: {
  child: FamilyRecord['children'][number];
}) {
  const t = useText(childrenText);
  const absences = useText(absencesText);
  const navigation = useNavigation();
  return (
    <>
      <Row align="stretch">
        <Button
          small
          kind="secondary"
          flex={1}
          icon={Plus}
          label={t('enroll')}
          name={t('enrollChild', { name })}
          onPress={() =>
            navigation.navigate('DeskEnroll', { familyId, childId })
          }
        />
        {correctable && (
          <Button
            small
            kind="secondary"
            flex={1}
            icon={Pencil}
            label={t('correct')}
            name={t('correctChild', { name })}
            onPress={() =>
              navigation.navigate('CorrectChild', { familyId, childId })
            }
          />
        )}
      </Row>
      {enrollments.some(isSeated) && (
        <Link
          label={absences('enter')}
          onPress={() => navigation.navigate('Away', { childId })}
        />
      )}
    </>
  );
}
