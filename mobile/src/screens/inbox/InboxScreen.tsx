import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import {
  Callout,
  EmptyState,
  Footer,
  PagedList,
  Screen,
} from '../../components';
import { useText } from '../../i18n';
import { inboxText } from '../../i18n/inbox';
import { NoticeCard } from './NoticeCard';
import { useInbox } from './useInbox';

export function InboxScreen() {
  const t = useText(inboxText);
  const { notices, isNew, alertsAllowed } = useInbox();
  return (
    <Screen
      title={t('notices')}
      read={notices}
      // It is known late, and above the list would move a notice from under the finger.
      footer={
        !alertsAllowed && (
          <Footer>
            <Callout tone="neutral" icon={BellOff} text={t('alertsOff')} />
          </Footer>
        )
      }
    >
      <PagedList
        read={notices}
        empty={
          <EmptyState icon={Bell} title={t('empty')} hint={t('emptyHint')} />
        }
      >
        {notice => <NoticeCard notice={notice} isNew={isNew(notice)} />}
      </PagedList>
    </Screen>
  );
}
