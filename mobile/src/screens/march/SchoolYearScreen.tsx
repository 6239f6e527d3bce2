import type { ClassPlan } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import {
  Badge,
  Card,
  EmptyState,
  HeroCard,
  Icon,
  Loaded,
  Row,
  Screen,
  Section,
} from '../../components';
import { useFormats, useText } from '../../i18n';
import { marchText } from '../../i18n/march';
import { ClassSummary } from '../enrollment/ClassSummary';
import { outgrownIn, useSchoolYear } from './plan';

export function SchoolYearScreen() {
  const t = useText(marchText);
  const f = useFormats();
  const { read, firstDay } = useSchoolYear();
  return (
    <Screen title={t('title')} read={read}>
      <Loaded read={read} skeleton={[140, 124, 124]}>
        {({ items }) => {
          const open = items.filter(plan => outgrownIn(plan).length > 0);
          const settled = items.filter(
            plan =>
              !open.includes(plan) &&
              (plan.nextGrades || plan.moves.length > 0),
          );
          return (
            <>
              {open.length === 0 ? (
                <EmptyState
                  icon={GraduationCap}
                  tone="success"
                  title={t('allFit')}
                  hint={t('allFitHint')}
                />
              ) : (
                <HeroCard
                  label={t('on', { date: f.fullDate(firstDay) })}
                  title={t('outgrow', {
                    count: open.flatMap(outgrownIn).length,
                  })}
                  detail={t('outgrowHint')}
                />
              )}
              <Plans title={t('toSettle')} plans={open} />
              <Plans title={t('settled')} plans={settled} />
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}

function Plans({ title, plans }: { title: string; plans: ClassPlan[] }) {
  const t = useText(marchText);
  const { navigate } = useNavigation();
  if (plans.length === 0) return null;
  return (
    <Section title={title}>
      {plans.map(plan => {
        const outgrown = outgrownIn(plan).length;
        return (
          <Card
            key={plan.id}
            onPress={() => navigate('ClassPlan', { classId: plan.id })}
          >
            <ClassSummary academyClass={plan} />
            <Row spread>
              {outgrown > 0 ? (
                <Badge
                  fill="yellow"
                  icon={GraduationCap}
                  label={t('count', { outgrown, all: plan.pupils.length })}
                />
              ) : (
                <Badge fill="green" icon={Check} label={t('settled')} />
              )}
              <Icon glyph={ChevronRight} />
            </Row>
          </Card>
        );
      })}
    </Section>
  );
}
