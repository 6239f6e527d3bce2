import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useContext } from 'react';
import type { ApiError } from '../api/ApiError';
import { useRetry, useShownInPlace } from '../api/failedReads';
import type { Read } from '../api/useRead';
import { useText } from '../i18n';
import { commonText } from '../i18n/common';
import { Button } from './Button';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { Row, Stack } from './layout';
import { InSection } from './Section';
import { Skeleton } from './Skeleton';
import { Text } from './Text';

interface Props<T> {
  read: Read<T>;
  skeleton?: number[];
  children(data: T): ReactNode;
}

function Failure({ read, error }: { read: Read; error: ApiError }) {
  const t = useText(commonText);
  const inSection = useContext(InSection);
  useShownInPlace(error);
  const action = { label: t('retry'), onPress: useRetry(read) };
  const { icon, tone, hint } =
    error.code === 'offline'
      ? ({ icon: WifiOff, tone: 'warning', hint: t('offlineUnsaved') } as const)
      : ({ icon: TriangleAlert, tone: 'danger', hint: error.message } as const);
  // The drawing would push Retry, and the screen's other sections, out of view.
  return inSection ? (
    <Card tone={tone}>
      <Row>
        <Stack grow gap={0}>
          <Text bold color={tone}>
            {t('loadFailed')}
          </Text>
          <Text variant="secondary">{hint}</Text>
        </Stack>
        <Button small kind="secondary" {...action} />
      </Row>
    </Card>
  ) : (
    <EmptyState
      icon={icon}
      tone={tone}
      title={t('loadFailed')}
      hint={hint}
      action={action}
    />
  );
}

/** A read's data, or else its loading, error or offline state; a failure never passes for "nothing". */
export function Loaded<T>({ read, skeleton, children }: Props<T>) {
  const { data, error } = read;
  if (data !== undefined) return children(data);
  return error ? (
    <Failure read={read} error={error} />
  ) : (
    <Skeleton heights={skeleton} />
  );
}
