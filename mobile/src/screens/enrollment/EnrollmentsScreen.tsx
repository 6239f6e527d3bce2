import { enrollmentApi, familyApi, serverApi } from '@hoopbell/domain';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState } from 'react';
import { usePagedRead, useRead } from '../../api/useRead';
import { Chips, EmptyState, PagedList, Screen } from '../../components';
import { useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { historyText } from '../../i18n/enrollmentHistory';
import type { ScreenProps } from '../../navigation/routes';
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
  const children = useRead(familyApi.children, {}).data?.items ?? [];
  const takesCards = useRead(serverApi.capabilities, {}).data?.cards ?? false;
  const enrollments = usePagedRead(
    enrollmentApi.enrollments,
    childId ? { childId } : {},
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
          onChange={setChildId}
        />
      )}
      <PagedList
        read={enrollments}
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
