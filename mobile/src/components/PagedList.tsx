import { Fragment, type ReactNode } from 'react';
import type { PagedRead } from '../api/useRead';
import { useText } from '../i18n';
import { commonText } from '../i18n/common';
import { Button } from './Button';
import { Loaded } from './Loaded';

interface Props<T> {
  read: PagedRead<T>;
  empty: ReactNode;
  children(item: T): ReactNode;
}

export function PagedList<T extends { id: string | number }>({
  read,
  empty,
  children,
}: Props<T>) {
  const t = useText(commonText);
  const { hasNextPage, isFetchingNextPage, fetchNextPage } = read;
  return (
    <>
      <Loaded read={read}>
        {items =>
          items.length === 0
            ? empty
            : items.map(item => (
                <Fragment key={item.id}>{children(item)}</Fragment>
              ))
        }
      </Loaded>
      {hasNextPage && (
        <Button
          kind="secondary"
          label={t('showMore')}
          busy={isFetchingNextPage}
          onPress={fetchNextPage}
        />
      )}
    </>
  );
}
