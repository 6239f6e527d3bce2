import {
  type FamilyStanding,
  holdsMostUnpaidSeats,
  MAX_UNPAID_SEATS,
  problemText,
} from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import { Button, Callout } from '../../components';
import { useLanguage, useText } from '../../i18n';
import { historyText } from '../../i18n/enrollmentHistory';

/** What stops the family from joining any class here, and the way out of it. */
export function FamilyRefusal({ family }: { family: FamilyStanding }) {
  const history = useText(historyText);
  const language = useLanguage();
  const navigation = useNavigation();
  if (family.barred)
    return <Callout tone="warning" text={problemText('barred', language)} />;
  if (!holdsMostUnpaidSeats(family.seats)) return null;
  return (
    <>
      <Callout
        tone="warning"
        text={problemText('too_many_unpaid_seats', language, {
          most: MAX_UNPAID_SEATS,
        })}
      />
      <Button
        kind="secondary"
        label={history('title')}
        onPress={() => navigation.navigate('Enrollments')}
      />
    </>
  );
}
