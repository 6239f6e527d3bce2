import { type Bill, managementApi } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import { useRead } from '../../api/useRead';
import {
  Button,
  Callout,
  HeroCard,
  Loaded,
  Menu,
  MenuRow,
  Screen,
  Section,
  Text,
} from '../../components';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useDial } from '../../hooks/useDial';
import { useFormats, useText } from '../../i18n';
import { adminText } from '../../i18n/admin';
import { commonText } from '../../i18n/common';
import { directoryText } from '../../i18n/directory';
import type { ScreenProps } from '../../navigation/routes';
import { EnrollmentRecordCard } from './EnrollmentRecordCard';

export function FamilyScreen({ route }: ScreenProps<'Family'>) {
  const t = useText(directoryText);
  const admin = useText(adminText);
  const common = useText(commonText);
  const f = useFormats();
  const dial = useDial();
  const id = useAdminBranchId();
  const family = useRead(managementApi.family, { id, ...route.params });
  return (
    <Screen title={t('family')} read={family}>
      <Loaded read={family} skeleton={[160, 44, 220]}>
        {({ name, phone, children, owed }) => (
          <>
            <HeroCard label={admin('parent')} title={name} detail={phone}>
              <Button
                kind="accent"
                icon={Phone}
                label={common('call', { name })}
                onPress={() => dial(phone)}
              />
            </HeroCard>
            <Debts bills={owed} />
            {children.map(child => (
              <Section
                key={child.id}
                title={`${child.name} · ${child.school} · ${f.grade(child.grade)}`}
              >
                {child.enrollments.map(entry => (
                  <EnrollmentRecordCard key={entry.id} entry={entry} />
                ))}
              </Section>
            ))}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function Debts({ bills }: { bills: Bill[] }) {
  const t = useText(directoryText);
  const f = useFormats();
  const navigation = useNavigation();
  if (bills.length === 0) return <Callout tone="success" text={t('settled')} />;
  const total = bills.reduce((sum, bill) => sum + bill.amount, 0);
  return (
    <Section title={t('owes', { amount: f.won(total) })}>
      <Menu>
        {bills.map(bill => (
          <MenuRow
            key={bill.id}
            title={f.monthYear(bill.month)}
            hint={[bill.childName, bill.classTitle].filter(Boolean).join(' · ')}
            trailing={
              <Text bold color="warning">
                {f.won(bill.amount)}
              </Text>
            }
            onPress={() =>
              navigation.navigate('InvoiceLedger', { invoiceId: bill.id })
            }
          />
        ))}
      </Menu>
    </Section>
  );
}
