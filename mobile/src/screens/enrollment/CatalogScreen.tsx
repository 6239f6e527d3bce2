import {
  type Class,
  CLASS_TYPES,
  enrollmentApi,
  enrollmentBar,
  monthOf,
  problemText,
} from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState } from 'react';
import { useRead } from '../../api/useRead';
import {
  Button,
  Card,
  ChildChips,
  Divider,
  EmptyState,
  Loaded,
  Row,
  Screen,
  Segmented,
  Stack,
  Text,
} from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useChosenChild } from '../../hooks/useChosenChild';
import { useToday } from '../../hooks/useNow';
import { useFormats, useLanguage, useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { enrollmentText } from '../../i18n/enrollment';
import { ClassSummary } from './ClassSummary';

export function CatalogScreen() {
  const t = useText(enrollmentText);
  const common = useText(commonText);
  const f = useFormats();
  const language = useLanguage();
  const navigation = useNavigation();
  const startMonth = monthOf(useToday());
  const { child } = useChosenChild();
  const classes = useRead(enrollmentApi.classes, {
    id: useAccount().currentBranchId,
  });
  const [type, setType] = useState<Class['type']>('team');
  const offers = classes.data?.items.filter(offer => offer.type === type) ?? [];

  return (
    <Screen title={common('Classes')} read={classes}>
      <ChildChips />
      <Segmented
        tabs
        label={t('classType')}
        options={CLASS_TYPES.map(value => ({ value, label: common(value) }))}
        value={type}
        onChange={setType}
      />
      <Loaded read={classes}>
        {() =>
          offers.length === 0 && (
            <EmptyState
              icon={LayoutGrid}
              title={t('noClasses')}
              hint={t('noClassesHint')}
            />
          )
        }
      </Loaded>
      {child &&
        offers.map(offer => {
          const bar = enrollmentBar(
            child,
            offer,
            startMonth,
            offer.enrolledChildIds.includes(child.id),
          );
          return (
            <Card key={offer.id}>
              <ClassSummary offer={offer} muted={Boolean(bar)} />
              <Divider />
              <Row>
                <Stack grow gap={0}>
                  <Text variant="title">
                    {f.won(offer.monthlyFee)}{' '}
                    <Text variant="secondary">{t('perMonth')}</Text>
                  </Text>
                  {bar && (
                    <Text variant="secondary" color="warning">
                      {problemText(bar, language)}
                    </Text>
                  )}
                </Stack>
                <Button
                  label={t('enroll')}
                  name={t('enrollIn', { title: offer.title })}
                  disabled={Boolean(bar)}
                  onPress={() =>
                    navigation.navigate('Enroll', {
                      classId: offer.id,
                      startMonth,
                    })
                  }
                />
              </Row>
            </Card>
          );
        })}
    </Screen>
  );
}
