import { type Action, may, type NoticeLink } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useToast } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useWorkplaceSwitch } from '../../hooks/useWorkplaceSwitch';
import { useText } from '../../i18n';
import { inboxText } from '../../i18n/inbox';

const STAFF_SCREENS: Partial<Record<NoticeLink['to'], Action>> = {
  makeupApprovals: 'makeup.decide',
  paymentStatus: 'tuition.see',
  reports: 'news.moderate',
  roster: 'roster.take',
  run: 'shuttle.run',
  usualRide: 'shuttle.plan',
  family: 'families.manage',
  changeRequests: 'families.manage',
  bankHistory: 'audit.read',
  waitlist: 'classes.manage',
};

function useOpenHere() {
  const t = useText(inboxText);
  const toast = useToast();
  const { navigate } = useNavigation();
  const { duty } = useAccount();

  return (link: NoticeLink) => {
    // An alert may be tapped after the duty that earned it has ended.
    const needed = STAFF_SCREENS[link.to];
    if (needed && !may(duty, needed)) return toast(t('staffOnly'), 'failure');

    switch (link.to) {
      case 'attendance': {
        const params = { childId: link.childId, date: link.date };
        return navigate(
          'Tabs',
          { screen: 'Attendance', params },
          { pop: true },
        );
      }
      case 'news': {
        const params = { branchId: link.branchId, messageId: link.messageId };
        return navigate('Tabs', { screen: 'News', params }, { pop: true });
      }
      case 'invoice':
        return link.bill
          ? navigate('PayAll', link.bill)
          : navigate('Pay', { invoiceId: link.invoiceId });
      case 'receipt':
        return navigate('Receipt', { paymentId: link.paymentId });
      case 'enrollments':
        return navigate('Enrollments', { enrollmentId: link.enrollmentId });
      case 'subscriptions':
        return navigate('Subscriptions', {
          subscriptionId: link.subscriptionId,
        });
      case 'makeups':
        return navigate('Makeups', { makeupId: link.makeupId });
      case 'guardians':
        return navigate('Guardians');
      case 'careNote':
        return navigate('CareNote', { childId: link.childId });
      case 'inbox':
        return navigate('Inbox');
      case 'security':
        return navigate('Security');
      case 'myPage':
        return navigate('Tabs', { screen: 'MyPage' }, { pop: true });
      case 'editAccount':
        return navigate('EditAccount');
      case 'bankHistory':
        return navigate('AuditLog', { kind: 'branch' });
      case 'makeupApprovals':
        return navigate('MakeupApprovals', { makeupId: link.makeupId });
      case 'paymentStatus':
        return link.invoiceId
          ? navigate('InvoiceLedger', { invoiceId: link.invoiceId })
          : navigate('PaymentStatus', { month: link.month });
      case 'reports':
        return navigate('Reports', { messageId: link.messageId });
      case 'rides':
        return navigate('Rides', { childId: link.childId, date: link.date });
      case 'run':
        return navigate('Run', { runId: link.runId, date: link.date });
      case 'usualRide':
        return link.enrollmentId
          ? navigate('UsualRide', { enrollmentId: link.enrollmentId })
          : navigate('UsualRides');
      case 'changeRequests':
        return navigate('ChangeRequests', { enrollmentId: link.enrollmentId });
      case 'waitlist':
        return navigate('Waitlist', { classId: link.classId });
      case 'roster':
        return navigate('Roster', { sessionId: link.sessionId });
      case 'family':
        return navigate('Family', { parentId: link.parentId });
    }
  };
}

/** Switching branch starts the screens afresh, so a link waits here for the new ones. */
let awaitingSwitch: { link: NoticeLink; workplaceId: string } | undefined;

/** Opens the very thing that a notice is about, at the branch that it came from. */
export function useOpenLink() {
  const openHere = useOpenHere();
  const { adminBranchId } = useAccount();
  const workAt = useWorkplaceSwitch(() => (awaitingSwitch = undefined));

  return (link: NoticeLink, workplaceId?: string) => {
    if (!workplaceId || !adminBranchId || workplaceId === adminBranchId)
      return openHere(link);
    awaitingSwitch = { link, workplaceId };
    workAt.run({ branchId: workplaceId });
  };
}

export function useLinkAfterSwitch() {
  const { adminBranchId } = useAccount();
  const open = useEffectEvent(useOpenHere());
  useEffect(() => {
    if (awaitingSwitch?.workplaceId === adminBranchId)
      open(awaitingSwitch.link);
    awaitingSwitch = undefined;
  }, [adminBranchId]);
}
