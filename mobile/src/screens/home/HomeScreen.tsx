import { familiesApi } from '@hoopbell/domain';
import { useRead } from '../../api/useRead';
import { Loaded, NoChildren, Screen, Section } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useText } from '../../i18n';
import { homeText } from '../../i18n/home';
import { Bell } from '../inbox/Bell';
import { ConfirmPrompt } from '../security/ConfirmPrompt';
import { NumberPrompt } from '../security/NumberPrompt';
import { BillCards } from '../tuition/InvoiceCard';
import { BranchLine } from './BranchLine';
import { ChildCards } from './ChildCards';
import { MissingDetails } from './MissingDetails';
import { PinnedNews } from './PinnedNews';
import { QuickLinks } from './QuickLinks';

/** A parent's first tab. Staff, whose bell is on Admin, open it from My page. */
export function HomeScreen() {
  const t = useText(homeText);
  const { name, role } = useAccount();
  const home = useRead(familiesApi.home, {});
  return (
    <Screen
      title={t('hello', { name })}
      subtitle={home.data && <BranchLine name={home.data.branch.name} />}
      actions={role === 'parent' && <Bell />}
      read={home}
    >
      <NumberPrompt />
      <Loaded read={home} skeleton={[164, 82, 96, 88]}>
        {({ children, trips, bills, pin }) => (
          <>
            {children.length === 0 && <NoChildren />}
            <ChildCards family={children} trips={trips} />
            {children.map(child => (
              <MissingDetails key={child.id} child={child} />
            ))}
            {bills.length > 0 && (
              <Section title={t('toPay')}>
                <BillCards invoices={bills} />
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
