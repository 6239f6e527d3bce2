import { seoulDay } from '@hoopbell/domain';
import { Button, Menu, MenuRow } from '../../components';
import { useFormats, useText } from '../../i18n';
import { barsText } from '../../i18n/bars';

interface Props {
  person: { id: string; name: string; deletedAt?: string | null };
  hint?: string;
  action: string;
  onPress(person: { id: string; name: string }): void;
}

/** An account in one of staff's lists, with the one thing to do about it. */
export function PersonRow({ person, hint, action, onPress }: Props) {
  const t = useText(barsText);
  const f = useFormats();
  const { id, deletedAt } = person;
  const name = deletedAt ? t('deletedAccount') : person.name;
  return (
    <Menu>
      <MenuRow
        title={name}
        hint={
          deletedAt
            ? t('deletedOn', { date: f.date(seoulDay(deletedAt)) })
            : hint
        }
        trailing={
          <Button
            small
            kind="secondary"
            label={action}
            name={`${action}: ${name}`}
            onPress={() => onPress({ id, name })}
          />
        }
      />
    </Menu>
  );
}
