import {
  balanceOf,
  familiesApi,
  type FamilyRecord,
  type InvoiceEntry,
  isSeated,
} from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { type Read, useRead } from '../../api/useRead';
import {
  Button,
  Callout,
  Columns,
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
import { childrenText } from '../../i18n/children';
import { commonText } from '../../i18n/common';
import { directoryText } from '../../i18n/directory';
import { sessionsText } from '../../i18n/sessions';
import type { ScreenProps } from '../../navigation/routes';
import { BarButton } from '../bars/BarButton';
import { DeskGuardians } from '../guardians/DeskGuardians';
import { FamilyBooksLink } from '../tuition/FamilyBooksLink';
import { ChildActions, NotJoinedCard } from './DeskActions';
import { EnrollmentRecordCard } from './EnrollmentRecordCard';

export function FamilyScreen({ route }: ScreenProps<'Family'>) {
  const t = useText(directoryText);
  const id = useAdminBranchId();
  const { parentId, childId } = route.params;
  const read = useRead(familiesApi.family, { id, parentId });
  return (
    <Screen title={t('family')} read={read}>
      <FamilyDetails read={read} childId={childId} />
    </Screen>
  );
}

/** The child who was asked for leads, and those who have left come last. */
function inDeskOrder(children: FamilyRecord['children'], childId?: string) {
  const rank = ({ id, enrollments }: FamilyRecord['children'][number]) =>
    id === childId ? 2 : Number(enrollments.some(isSeated));
  return [...children].sort((a, b) => rank(b) - rank(a));
}

export function FamilyDetails({
  read: family,
  childId,
  underDebts,
}: {
  read: Read<FamilyRecord>;
  childId?: string;
  underDebts?: ReactNode;
}) {
  const t = useText(directoryText);
  const desk = useText(childrenText);
  const admin = useText(sessionsText);
  const common = useText(commonText);
  const f = useFormats();
  const dial = useDial();
  const navigation = useNavigation();
  return (
    <Loaded read={family} skeleton={[160, 44, 220]}>
      {({ id, name, phone, children, owed, deleted, parentId, barred }) => (
        <Columns>
          <>
            <HeroCard
              label={admin('parent')}
              title={deleted ? t('deleted') : name}
              detail={phone}
            >
              <Button
                kind="accent"
                icon={Phone}
                label={deleted ? t('callNumber') : common('call', { name })}
                onPress={() => dial(phone)}
              />
            </HeroCard>
            {deleted && <Callout tone="neutral" text={t('keptToCollect')} />}
            {barred && <Callout tone="warning" text={t('barred')} />}
            {family.data && !deleted && parentId === null && (
              <NotJoinedCard family={family.data} />
            )}
            <Debts invoices={owed} />
            {underDebts}
            {children.some(child => child.enrollments.length > 0) && (
              <FamilyBooksLink familyId={id} />
            )}
          </>
          <>
            {inDeskOrder(children, childId).map(child => (
              <Section
                key={child.id}
                title={[child.name, child.school, f.grade(child.grade)]
                  .filter(Boolean)
                  .join(' · ')}
              >
                {child.enrollments.map(entry => (
                  <EnrollmentRecordCard key={entry.id} entry={entry} />
                ))}
                <ChildActions child={child} />
              </Section>
            ))}
            {!deleted && (
              <Button
                kind="secondary"
                icon={UserPlus}
                label={desk('addSibling')}
                onPress={() =>
                  navigation.navigate('NewFamily', {
                    familyId: family.data?.id,
                  })
                }
              />
            )}
            {family.data && <DeskGuardians family={family.data} />}
            {!deleted && parentId !== null && (
              <BarButton person={{ id: parentId, name }} barred={barred} />
            )}
          </>
        </Columns>
      )}
    </Loaded>
  );
}

function Debts({ invoices }: { invoices: InvoiceEntry[] }) {
  const t = useText(directoryText);
  const f = useFormats();
  const navigation = useNavigation();
  if (invoices.length === 0)
    return <Callout tone="success" text={t('settled')} />;
  const total = balanceOf(invoices);
  return (
    <Section title={t('owes', { amount: f.won(total) })}>
      <Menu>
        {invoices.map(invoice => (
          <MenuRow
            key={invoice.id}
            title={f.monthYear(invoice.month)}
            hint={[invoice.childName, invoice.classTitle]
              .filter(Boolean)
              .join(' · ')}
            trailing={
              <Text bold color="warning">
                {f.won(invoice.balance)}
              </Text>
            }
            onPress={() =>
              navigation.navigate('InvoiceLedger', { invoiceId: invoice.id })
            }
          />
        ))}
      </Menu>
    </Section>
  );
}
