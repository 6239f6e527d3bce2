import { type ChatMessage, displacedPins, excerptOf } from '@hoopbell/domain';
import Flag from 'lucide-react-native/icons/flag';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useRuntime } from '../../api/runtime';
import {
  ErrorCallout,
  Menu,
  MenuRow,
  Sheet,
  SheetLayer,
  useToast,
} from '../../components';
import { useAccount, useBranchFor } from '../../hooks/useAccount';
import { useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { newsText } from '../../i18n/news';
import { AuthorSheet } from './AuthorSheet';
import { MeasureSheet } from './MeasureSheet';
import { Quote } from './Quote';
import { ReportSheet } from './ReportSheet';
import { usePinning } from './usePinning';

interface Props {
  message: ChatMessage;
  pins: ChatMessage[];
  onClose(): void;
}

/** What the reader can do about one message. */
export function MessageSheet(props: Props) {
  return (
    <SheetLayer>
      <Steps {...props} />
    </SheetLayer>
  );
}

function Steps({ message, pins, onClose }: Props) {
  const t = useText(newsText);
  const common = useText(commonText);
  const toast = useToast();
  const { sharing } = useRuntime().ports;
  const account = useAccount();
  const pinning = usePinning(onClose);
  const [next, setNext] = useState<'report' | 'block' | 'remove'>();
  const { id, staff, authorName: name } = message;
  const moderating = message.branchId === useBranchFor('news.moderate');
  const mayObject = !moderating && message.authorId !== account.id;
  const pinned = pins.some(pin => pin.id === id);
  const [displaced] = displacedPins(pins);
  const pinHint = displaced
    ? t('replacesPin', { text: excerptOf(displaced.body, 30) })
    : t('pinHint');

  const share = () =>
    sharing
      .shareText(message.body)
      .catch(() => toast(common('cannotShare'), 'failure'))
      .then(onClose);

  if (next === 'report')
    return <ReportSheet message={message} onClose={onClose} />;
  if (next)
    return <MeasureSheet measure={next} message={message} onClose={onClose} />;
  if (message.removedAt)
    return (
      <AuthorSheet
        title={t('removedMessage')}
        authorId={message.authorId}
        onClose={onClose}
      />
    );

  const content = (
    <>
      <Quote message={{ ...message, body: excerptOf(message.body) }} />
      <ErrorCallout error={pinning.error} />
      <Menu>
        {moderating && (
          <MenuRow
            icon={pinned ? PinOff : Pin}
            fill="yellow"
            title={t(pinned ? 'unpin' : 'pin')}
            hint={pinning.pending ? t('sending') : pinned ? undefined : pinHint}
            onPress={() =>
              pinning.run(
                pinned
                  ? { type: 'unpin', id }
                  : { type: 'pin', id, displaces: displaced?.id ?? null },
              )
            }
          />
        )}
        <MenuRow icon={Share2} title={t('share')} onPress={share} />
        {mayObject && (
          <MenuRow
            icon={Flag}
            title={t('report')}
            onPress={() => setNext('report')}
          />
        )}
        {mayObject && !staff && (
          <MenuRow
            danger
            icon={UserX}
            title={t('blockTitle', { name })}
            onPress={() => setNext('block')}
          />
        )}
        {moderating && (
          <MenuRow
            danger
            icon={Trash}
            title={t('removeTitle')}
            onPress={() => setNext('remove')}
          />
        )}
      </Menu>
    </>
  );
  return moderating && !staff ? (
    <AuthorSheet
      title={t('message')}
      authorId={message.authorId}
      onClose={onClose}
    >
      {content}
    </AuthorSheet>
  ) : (
    <Sheet title={t('message')} onClose={onClose}>
      {content}
    </Sheet>
  );
}
