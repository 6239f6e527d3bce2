import type { FamilyRecord } from '@hoopbell/domain';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import type { Read } from '../../api/useRead';
import { Button, Screen } from '../../components';
import { useFormats, useText } from '../../i18n';
import { childrenText } from '../../i18n/children';
import { directoryText } from '../../i18n/directory';
import type { ScreenProps } from '../../navigation/routes';
import { CollectSheet } from '../../screens/children/SeatCard';
import { useFamilyRecord } from '../../screens/children/useFamilyRecord';
import { FamilyDetails } from '../../screens/families/FamilyScreen';

/** A family's page, where what it has owed longest can be recorded at once. */
export function FamilyAtDesk({
  read,
  childId,
}: {
  read: Read<FamilyRecord>;
  childId?: string;
}) {
  const t = useText(childrenText);
  const f = useFormats();
  const [collecting, collect] = useState<string>();
  const oldest = read.data?.owed[0];
  return (
    <>
      <FamilyDetails
        read={read}
        childId={childId}
        underDebts={
          oldest && (
            <Button
              icon={Wallet}
              label={t('collect', {
                month: f.month(oldest.month),
                amount: f.won(oldest.balance),
              })}
              onPress={() => collect(oldest.id)}
            />
          )
        }
      />
      {collecting && (
        <CollectSheet
          invoiceId={collecting}
          onClose={() => collect(undefined)}
        />
      )}
    </>
  );
}

export function FamilyPage({ route }: ScreenProps<'Family'>) {
  const read = useFamilyRecord(route.params.parentId);
  return (
    <Screen
      wide
      title={useText(directoryText)('family')}
      subtitle={read.data?.children.map(child => child.name).join(', ')}
      read={read}
    >
      <FamilyAtDesk read={read} childId={route.params.childId} />
    </Screen>
  );
}
