import type { NoticeLink } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import { useToast } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useText } from '../../i18n';
import { inboxText } from '../../i18n/inbox';

const screens = {
  enrollments: 'Enrollments',
  subscriptions: 'Subscriptions',
  makeups: 'Makeups',
  security: 'Security',
  makeupApprovals: 'MakeupApprovals',
  paymentStatus: 'PaymentStatus',
  reports: 'Reports',
} as const;

/** Opens the screen that a notice is about. */
export function useOpenLink() {
  const t = useText(inboxText);
  const toast = useToast();
  const { navigate } = useNavigation();
  const { role } = useAccount();

  return (link: NoticeLink) => {
    switch (link.to) {
      case 'attendance':
        return navigate(
          'Tabs',
          {
            screen: 'Attendance',
            params: { childId: link.childId, date: link.date },
          },
          { pop: true },
        );
      case 'news':
        return navigate(
          'Tabs',
          { screen: 'News', params: { branchId: link.branchId } },
          { pop: true },
        );
      case 'invoice':
        return navigate('Pay', { invoiceId: link.invoiceId });
      case 'receipt':
        return navigate('Receipt', { paymentId: link.paymentId });
      case 'makeupApprovals':
      case 'paymentStatus':
      case 'reports':
        // A former administrator keeps the notices but not the screens.
        if (role !== 'admin') return toast(t('staffOnly'), 'failure');
    }
    navigate(screens[link.to]);
  };
}
