import { enrollmentApi, familiesApi } from '@hoopbell/domain';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState } from 'react';
import { useGivenRecord } from '../../api/useGivenRecord';
import { usePagedRead, useRead } from '../../api/useRead';
import { Chips, EmptyState, PagedList, Screen } from '../../components';
import { useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { historyText } from '../../i18n/enrollmentHistory';
import type { ScreenProps } from '../../navigation/routes';
import { OwnPlaces } from '../term/OwnPlaces';
import { useTakesCards } from '../tuition/useCheckout';
import { EndEnrollmentSheet } from './EndEnrollmentSheet';
import { EnrollmentCard } from './EnrollmentCard';

export function EnrollmentsScreen({
  navigation,
  route,
}: ScreenProps<'Enrollments'>) {
  const t = useText(historyText);
  const common = useText(commonText);
  const [childId, setChildId] = useState(route.params?.childId ?? null);
  const [endingId, setEndingId] = useState<string>();
  const children = useRead(familiesApi.children, {}).data?.items ?? [];
  const takesCards = useTakesCards();
  const everyone = usePagedRead(enrollmentApi.enrollments, {});
  const chosen = usePagedRead(
    enrollmentApi.enrollments,
    childId ? { childId } : {},
  );
  // The whole family's list serves while a child's own is on its way, and offline.
  const known = everyone.data?.filter(entry => entry.childId === childId);
  const enrollments = {
    ...chosen,
    data:
      chosen.data ??
      (known?.length || !everyone.hasNextPage ? known : undefined),
  };
  const given = useGivenRecord(
    enrollmentApi.enrollments,
    {},
    route.params?.enrollmentId,
  );

  return (
    <Screen title={t('title')} read={enrollments}>
      {(children.length > 1 || childId !== null) && (
        <Chips
          label={common('children')}
          options={[
            { value: null, label: t('everyone') },
            ...children.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={childId}
          onChange={id => {
            setChildId(id);
            navigation.setParams({ enrollmentId: undefined });
          }}
        />
      )}
      <OwnPlaces childId={childId} />
      <PagedList
        read={enrollments}
        given={given}
        empty={
          <EmptyState
            icon={ClipboardList}
            title={t('none')}
            hint={t('noneHint')}
            action={{
              label: t('findClass'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Classes' }),
            }}
          />
        }
      >
        {entry => (
          <EnrollmentCard
            entry={entry}
            takesCards={takesCards}
            onEnd={() => setEndingId(entry.id)}
          />
        )}
      </PagedList>
      {endingId !== undefined && (
        <EndEnrollmentSheet
          enrollmentId={endingId}
          onClose={() => setEndingId(undefined)}
        />
      )}
    </Screen>
  );
}
