import type { attendanceApi, Output } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Percent from 'lucide-react-native/icons/percent';
import Route from 'lucide-react-native/icons/route';
import Scale from 'lucide-react-native/icons/scale';
import Send from 'lucide-react-native/icons/send';
import Shirt from 'lucide-react-native/icons/shirt';
import {
  Button,
  HeroCard,
  Menu,
  MenuRow,
  Section,
  Text,
} from '../../components';
import { useMay } from '../../hooks/useAccount';
import { useText } from '../../i18n';
import { firstStepsText } from '../../i18n/firstSteps';
import { fleetText } from '../../i18n/fleet';
import { pricesText } from '../../i18n/prices';
import { staffText } from '../../i18n/staff';

const STEPS = [
  { name: 'bank', icon: Landmark, screen: 'BranchDetails' },
  { name: 'legal', icon: Scale, screen: 'LegalDetails' },
  { name: 'classes', icon: LayoutGrid, screen: 'Timetable' },
  { name: 'children', icon: Shirt, screen: 'Children' },
  { name: 'invitations', icon: Send, screen: 'Children' },
] as const;

type Step = (typeof STEPS)[number] & { done: boolean };

/** The steps that set a new branch up, while one that this account may take is left. */
export function useFirstSteps(desk?: Output<typeof attendanceApi.desk>) {
  const manages = useMay('branch.manage');
  const owns = useMay('academy.manage');
  const done = desk?.firstSteps;
  if (!done || !manages) return undefined;
  const steps = STEPS.filter(step => owns || step.name !== 'legal').map(
    step => ({ ...step, done: done[step.name] }),
  );
  const next = steps.find(step => !step.done);
  return next && { steps, next };
}

export function FirstSteps({ steps, next }: { steps: Step[]; next: Step }) {
  const t = useText(firstStepsText);
  const { navigate } = useNavigation();
  return (
    <>
      <HeroCard
        label={t('progress', {
          done: steps.filter(step => step.done).length,
          all: steps.length,
        })}
        title={t(next.name)}
        detail={t(`${next.name}Hint`)}
      >
        <Button
          kind="accent"
          label={t('start')}
          onPress={() => navigate(next.screen)}
        />
      </HeroCard>
      <Section title={t('steps')}>
        <Menu>
          {steps.map(({ name, icon, screen, done }) => (
            <MenuRow
              key={name}
              icon={done ? Check : icon}
              fill={done ? 'green' : 'white'}
              title={t(name)}
              trailing={
                done && (
                  <Text variant="secondary" color="success">
                    {t('done')}
                  </Text>
                )
              }
              onPress={() => navigate(screen)}
            />
          ))}
        </Menu>
      </Section>
    </>
  );
}

/** What some new branches need, and others never will. */
export function FurtherSteps() {
  const t = useText(firstStepsText);
  const prices = useText(pricesText);
  const staff = useText(staffText);
  const fleet = useText(fleetText);
  const { navigate } = useNavigation();
  return (
    <Section title={t('extras')}>
      <Menu>
        <MenuRow
          icon={Percent}
          title={prices('title')}
          hint={t('pricesHint')}
          onPress={() => navigate('Prices')}
        />
        <MenuRow
          icon={KeyRound}
          title={staff('staff')}
          hint={t('staffHint')}
          onPress={() => navigate('Staff')}
        />
        <MenuRow
          icon={Route}
          title={fleet('fleet')}
          hint={t('fleetHint')}
          onPress={() => navigate('Fleet')}
        />
      </Menu>
    </Section>
  );
}
