import { branchesApi } from '@hoopbell/domain';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useRead } from '../../api/useRead';
import { Link, Loaded, Menu, MenuRow, Sheet, Text } from '../../components';
import { useDial } from '../../hooks/useDial';
import { useText } from '../../i18n';
import { authText } from '../../i18n/auth';

export function BranchNumbers() {
  const t = useText(authText);
  const dial = useDial();
  const branches = useRead(branchesApi.branches, {});
  return (
    <Loaded read={branches} skeleton={[120]}>
      {({ items }) => {
        const rows = items.flatMap(({ id, name, phone }) =>
          phone ? (
            <MenuRow
              key={id}
              icon={Phone}
              title={name}
              hint={phone}
              onPress={() => dial(phone)}
            />
          ) : (
            []
          ),
        );
        return rows.length > 0 ? (
          <Menu>{rows}</Menu>
        ) : (
          <Text>{t('askAtDesk')}</Text>
        );
      }}
    </Loaded>
  );
}

/** Signed out, the app does not know her branch, so it offers each one's number. */
export function CallBranch({ inMenu }: { inMenu?: boolean }) {
  const t = useText(authText);
  const [open, setOpen] = useState(false);
  const show = () => setOpen(true);
  return (
    <>
      {inMenu ? (
        <MenuRow icon={Phone} title={t('callBranch')} onPress={show} />
      ) : (
        <Link label={t('callBranch')} onPress={show} />
      )}
      {open && (
        <Sheet title={t('callBranch')} onClose={() => setOpen(false)}>
          <BranchNumbers />
        </Sheet>
      )}
    </>
  );
}
