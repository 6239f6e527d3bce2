import { waitlistApi } from '@hoopbell/domain';
import Search from 'lucide-react-native/icons/search';
import { useRead } from '../../api/useRead';
import { useWrite } from '../../api/useWrite';
import {
  Button,
  Callout,
  ErrorCallout,
  Loaded,
  Menu,
  MenuRow,
  Sheet,
  TextField,
  useToast,
} from '../../components';
import { useTypedSearch } from '../../hooks/useTypedSearch';
import { useFormats, useText } from '../../i18n';
import { waitlistText } from '../../i18n/waitlist';

export function AddToLineSheet({
  classId: id,
  onClose,
}: {
  classId: string;
  onClose(): void;
}) {
  const t = useText(waitlistText);
  const f = useFormats();
  const toast = useToast();
  const { q, field: typing } = useTypedSearch();
  const read = useRead(waitlistApi.candidates, q ? { id, q } : null);
  const join = useWrite(waitlistApi.join, {
    onSuccess({ position }) {
      toast(t('position', { position }));
      onClose();
    },
  });
  return (
    <Sheet title={t('add')} onClose={onClose}>
      <TextField
        icon={Search}
        label={t('search')}
        hint={t('searchHint')}
        {...typing}
      />
      <ErrorCallout error={join.error} />
      {q !== '' && (
        <Loaded read={read} skeleton={[64]}>
          {({ items }) =>
            items.length === 0 ? (
              <Callout tone="neutral" text={t('noMatch')} />
            ) : (
              <Menu>
                {items.map(
                  ({
                    childId,
                    childName: name,
                    grade,
                    parentName,
                    phone,
                    obstacle,
                  }) => (
                    <MenuRow
                      key={childId}
                      title={`${name} · ${f.grade(grade)}`}
                      hint={
                        obstacle ??
                        [parentName, phone].filter(Boolean).join(' · ')
                      }
                      trailing={
                        !obstacle && (
                          <Button
                            small
                            label={t('addShort')}
                            name={t('addName', { name })}
                            busy={join.pending}
                            onPress={() => join.run({ id, childId })}
                          />
                        )
                      }
                    />
                  ),
                )}
              </Menu>
            )
          }
        </Loaded>
      )}
    </Sheet>
  );
}
