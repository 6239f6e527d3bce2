import { careApi } from '@hoopbell/domain';
import { useRead } from '../../api/useRead';
import { Loaded, Screen } from '../../components';
import { useMay } from '../../hooks/useAccount';
import { useMayForChild } from '../../hooks/useFamilies';
import { useText } from '../../i18n';
import { careText } from '../../i18n/care';
import type { ScreenProps } from '../../navigation/routes';
import { CareNoteForm } from './CareNoteForm';
import { CareNoteView } from './CareNoteView';

export function CareNoteScreen({ route }: ScreenProps<'CareNote'>) {
  const t = useText(careText);
  const { childId } = route.params;
  const read = useRead(careApi.note, { id: childId });
  const asGuardian = useMayForChild('care.edit')(childId);
  const asStaff = useMay('care.edit');

  if (read.data && (asGuardian || asStaff))
    return <CareNoteForm note={read.data} atDesk={!asGuardian} />;
  return (
    <Screen title={t('note')} subtitle={read.data?.childName} read={read}>
      <Loaded read={read} skeleton={[120, 120, 72, 72]}>
        {note => <CareNoteView note={note} />}
      </Loaded>
    </Screen>
  );
}
