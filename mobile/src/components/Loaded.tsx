import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import type { Read } from '../api/useRead';
import { useText } from '../i18n';
import { commonText } from '../i18n/common';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface Props<T> {
  read: Read<T>;
  skeleton?: number[];
  children(data: T): ReactNode;
}

/** A read's data, or else its loading, error or offline state; a failure never passes for "nothing". */
export function Loaded<T>({ read, skeleton, children }: Props<T>) {
  const t = useText(commonText);
  const { data, error } = read;
  if (data !== undefined) return children(data);
  if (!error) return <Skeleton heights={skeleton} />;
  const action = { label: t('retry'), onPress: read.refetch };
  return error.code === 'offline' ? (
    <EmptyState
      icon={WifiOff}
      tone="warning"
      title={t('loadFailed')}
      hint={t('offlineUnsaved')}
      action={action}
    />
  ) : (
    <EmptyState
      icon={TriangleAlert}
      tone="danger"
      title={t('loadFailed')}
      hint={error.message}
      action={action}
    />
  );
}
