import {
  type Colleague,
  type Duty,
  mayGrant,
  staffApi,
} from '@hoopbell/domain';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Phone from 'lucide-react-native/icons/phone';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { useRead } from '../../api/useRead';
import {
  Button,
  Callout,
  EmptyState,
  HeroCard,
  Loaded,
  Menu,
  MenuRow,
  Screen,
  Section,
  Text,
} from '../../components';
import { useAccount, useAdminBranchId } from '../../hooks/useAccount';
import { useDial } from '../../hooks/useDial';
import { useOnward } from '../../hooks/useOnward';
import { useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { recoveryText } from '../../i18n/recovery';
import { staffText } from '../../i18n/staff';
import type { ScreenProps } from '../../navigation/routes';
import { DutyPicker, useDutyName } from './DutyPicker';
import { ChangeDutySheet, RemoveColleagueSheet } from './DutySheets';

export function ColleagueScreen({
  navigation,
  route,
}: ScreenProps<'Colleague'>) {
  const t = useText(staffText);
  const common = useText(commonText);
  const recovery = useText(recoveryText);
  const dutyName = useDutyName();
  const dial = useDial();
  const onward = useOnward();
  const account = useAccount();
  const staff = useRead(staffApi.list, { id: useAdminBranchId() });
  const [sheet, setSheet] = useState<{ colleague: Colleague; duty?: Duty }>();
  const close = () => setSheet(undefined);

  function page(colleague: Colleague) {
    const { id, name, phone, duty } = colleague;
    const other = id !== account.id;
    const inReach = mayGrant(account.duty, duty);
    return (
      <>
        <HeroCard label={dutyName(duty)} title={name} detail={phone}>
          {other && (
            <Button
              kind="accent"
              icon={Phone}
              label={common('call', { name })}
              onPress={() => dial(phone)}
            />
          )}
        </HeroCard>
        <Section title={t('duty')}>
          {inReach ? (
            <DutyPicker
              value={duty}
              onChange={next => setSheet({ colleague, duty: next })}
            />
          ) : (
            <>
              <Text>{t(`may_${duty}`)}</Text>
              <Callout tone="neutral" text={t('ownerDecides')} />
            </>
          )}
        </Section>
        <Menu>
          <MenuRow
            icon={History}
            title={t('activity')}
            onPress={() => navigation.navigate('AuditLog', { actorId: id })}
          />
          {inReach && other && (
            <MenuRow
              icon={LifeBuoy}
              title={recovery('title')}
              onPress={() =>
                navigation.navigate('SignInHelp', { sought: phone })
              }
            />
          )}
          {inReach && (
            <MenuRow
              danger
              icon={UserMinus}
              title={t('remove')}
              onPress={() => setSheet({ colleague })}
            />
          )}
        </Menu>
      </>
    );
  }

  return (
    <Screen title={t('staff')} read={staff}>
      <Loaded read={staff} skeleton={[160, 90, 90]}>
        {({ items }) => {
          const colleague = items.find(
            ({ id }) => id === route.params.parentId,
          );
          return colleague ? (
            page(colleague)
          ) : (
            <EmptyState
              icon={UserMinus}
              title={t('gone')}
              hint={t('goneHint')}
            />
          );
        }}
      </Loaded>
      {sheet?.duty && (
        <ChangeDutySheet {...sheet} duty={sheet.duty} onClose={close} />
      )}
      {sheet && !sheet.duty && (
        <RemoveColleagueSheet
          {...sheet}
          onClose={close}
          onRemoved={() => onward(navigation.goBack)}
        />
      )}
    </Screen>
  );
}
