import type { newsApi, Output } from '@hoopbell/domain';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { PagedRead } from '../../api/useRead';
import { EmptyState, Menu, MenuRow, PagedList } from '../../components';
import { useFormats, useText } from '../../i18n';
import { newsText } from '../../i18n/news';
import { AuthorSheet } from './AuthorSheet';

type Removed = Output<typeof newsApi.removed>['items'][number];

/** Who wrote the messages that were removed, so that they can still be muted or barred. */
export function RemovedList({ read }: { read: PagedRead<Removed> }) {
  const t = useText(newsText);
  const f = useFormats();
  const [authorId, setAuthorId] = useState<string>();
  return (
    <>
      <PagedList
        read={read}
        empty={
          <EmptyState
            icon={Trash}
            title={t('noRemoved')}
            hint={t('noRemovedHint')}
          />
        }
      >
        {message => (
          <Menu>
            <MenuRow
              icon={Trash}
              title={message.authorName}
              hint={t('writtenAt', { time: f.moment(message.createdAt) })}
              onPress={() => setAuthorId(message.authorId)}
            />
          </Menu>
        )}
      </PagedList>
      {authorId !== undefined && (
        <AuthorSheet
          title={t('removedMessage')}
          authorId={authorId}
          onClose={() => setAuthorId(undefined)}
        />
      )}
    </>
  );
}
