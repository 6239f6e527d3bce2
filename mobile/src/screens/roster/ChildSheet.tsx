import type { RosterRow } from '@hoopbell/domain';
import Phone from 'lucide-react-native/icons/phone';
import { Button, Card, Detail, Sheet } from '../../components';
import { useDial } from '../../hooks/useDial';
import { useFormats, useText } from '../../i18n';
import { adminText } from '../../i18n/admin';
import { commonText } from '../../i18n/common';

export function ChildSheet({
  row,
  onClose,
}: {
  row: RosterRow;
  onClose(): void;
}) {
  const t = useText(adminText);
  const common = useText(commonText);
  const f = useFormats();
  const dial = useDial();
  const { parentName, parentPhone } = row;
  if (!parentPhone)
    return <Sheet title={t('formerMember')} onClose={onClose} />;
  return (
    <Sheet title={row.name} onClose={onClose}>
      <Card>
        <Detail
          label={t('school')}
          value={`${row.school} · ${f.grade(row.grade)}`}
        />
        <Detail label={t('parent')} value={parentName} />
        <Detail label={t('mobile')} value={parentPhone} />
      </Card>
      <Button
        main
        icon={Phone}
        label={common('call', { name: parentName })}
        onPress={() => dial(parentPhone).then(onClose)}
      />
    </Sheet>
  );
}
