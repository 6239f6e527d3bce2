import { type ChatMessage, newsApi } from '@hoopbell/domain';
import { useRead } from '../../api/useRead';
import { Callout, Loaded, Sheet } from '../../components';
import { useText } from '../../i18n';
import { newsText } from '../../i18n/news';
import { Quote } from './Quote';

interface Props {
  branchId: string;
  messageId: string;
  pins: ChatMessage[];
  onClose(): void;
}

/** The message that a pin's notice is about, even if it has since given way and lies far back. */
export function NoticedPinSheet({ branchId, messageId, pins, onClose }: Props) {
  const t = useText(newsText);
  const pin = pins.find(each => each.id === messageId);
  const former = useRead(
    newsApi.history,
    pin ? null : { id: branchId, only: messageId },
  );
  return (
    <Sheet title={t('pinnedNews')} onClose={onClose}>
      {pin ? (
        <Quote message={pin} />
      ) : (
        <Loaded read={former} skeleton={[120]}>
          {({ items: [message] }) => (
            <>
              {!message?.pinned && (
                <Callout tone="neutral" text={t('noLongerPinned')} />
              )}
              {message && !message.removedAt && <Quote message={message} />}
            </>
          )}
        </Loaded>
      )}
    </Sheet>
  );
}
