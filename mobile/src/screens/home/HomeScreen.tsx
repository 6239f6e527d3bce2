import { familyApi } from '@hoopbell/domain';
import { useRead } from '../../api/useRead';
import { Loaded, NoChildren, Screen, Section } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useRecordsKeptForOffline } from '../../hooks/useRecordsKeptForOffline';
import { useText } from '../../i18n';
import { homeText } from '../../i18n/home';
import { Bell } from '../inbox/Bell';
import { ConfirmPrompt } from '../security/ConfirmPrompt';
import { BillCard } from '../tuition/BillCard';
import { BranchLine } from './BranchLine';
import { NextClass } from './NextClass';
import { PinnedNews } from './PinnedNews';
import { QuickLinks } from './QuickLinks';

export function HomeScreen() {
  const t = useText(homeText);
  const { name } = useAccount();
  const home = useRead(familyApi.home, {});
  useRecordsKeptForOffline();
  return (
    <Screen
      title={t('hello', { name })}
      subtitle={home.data && <BranchLine name={home.data.branch.name} />}
      actions={<Bell />}
      read={home}
    >
      <Loaded read={home} skeleton={[164, 82, 96, 88]}>
        {({ children, bills, pin }) => (
          <>
            {children.length === 0 && <NoChildren />}
            {children.map((child, index) => (
              <NextClass key={child.id} child={child} leading={index === 0} />
            ))}
            {bills.length > 0 && (
              <Section title={t('toPay')}>
                {bills.map(bill => (
                  <BillCard key={bill.id} bill={bill} />
                ))}
              </Section>
            )}
            <ConfirmPrompt />
            {pin && <PinnedNews pin={pin} />}
            <QuickLinks />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
