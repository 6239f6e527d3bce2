import { classNoticesApi, excerptOf } from '@hoopbell/domain';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Eye from 'lucide-react-native/icons/eye';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { usePagedRead } from '../../api/useRead';
import {
  Badge,
  Button,
  Card,
  EmptyState,
  Footer,
  Icon,
  PagedList,
  Row,
  Screen,
  Stack,
  Text,
} from '../../components';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useFormats, useText } from '../../i18n';
import { classNoticesText } from '../../i18n/classNotices';
import type { ScreenProps } from '../../navigation/routes';

export function ClassNoticesScreen({
  navigation,
}: ScreenProps<'ClassNotices'>) {
  const t = useText(classNoticesText);
  const f = useFormats();
  const notices = usePagedRead(classNoticesApi.list, {
    id: useAdminBranchId(),
  });
  return (
    <Screen
      title={t('title')}
      read={notices}
      footer={
        <Footer>
          <Button
            main
            icon={Megaphone}
            label={t('write')}
            onPress={() => navigation.navigate('NewClassNotice')}
          />
        </Footer>
      }
    >
      <PagedList
        read={notices}
        empty={
          <EmptyState icon={Megaphone} title={t('none')} hint={t('noneHint')} />
        }
      >
        {({ id, title, body, authorName, createdAt, read, families }) => (
          <Card onPress={() => navigation.navigate('ClassNotice', { id })}>
            <Row>
              <Stack grow gap={4}>
                <Row wrap spread>
                  <Text variant="title">{title}</Text>
                  <Badge
                    icon={read < families ? Eye : CheckCheck}
                    fill={read < families ? 'yellow' : 'green'}
                    label={t('readOf', { read, families })}
                  />
                </Row>
                <Text>{excerptOf(body)}</Text>
                <Text variant="secondary">
                  {[authorName, f.moment(createdAt)]
                    .filter(Boolean)
                    .join(' · ')}
                </Text>
              </Stack>
              <Icon glyph={ChevronRight} />
            </Row>
          </Card>
        )}
      </PagedList>
    </Screen>
  );
}
