import {
  type attendanceApi,
  type Output,
  planningMonth,
} from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Undo from 'lucide-react-native/icons/undo-2';
import { CountBadge, Menu, MenuRow } from '../../components';
import { useMay } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useNow';
import { useText } from '../../i18n';
import { marchText } from '../../i18n/march';
import { termText } from '../../i18n/term';
import { useTuitionWords } from '../../i18n/tuition';

/** The refunds and families' requests that wait for a manager and, from January to March, the children who outgrow their class. */
export function TermCallOuts({
  changeRequests,
  refundsDue,
  leftWithCredit,
  outgrown,
}: Output<typeof attendanceApi.desk>) {
  const term = useText(termText);
  const march = useText(marchText);
  const word = useTuitionWords();
  const { navigate } = useNavigation();
  const manages = useMay('classes.manage');
  const toPlan = planningMonth(useToday()).endsWith('-03') && outgrown > 0;
  if (!manages || !(toPlan || changeRequests + refundsDue + leftWithCredit > 0))
    return null;
  return (
    <Menu>
      {refundsDue > 0 && (
        <MenuRow
          icon={Undo}
          fill="red"
          title={word('refundOwed')}
          trailing={<CountBadge count={refundsDue} />}
          onPress={() => navigate('PaymentStatus')}
        />
      )}
      {leftWithCredit > 0 && (
        <MenuRow
          icon={PiggyBank}
          fill="red"
          title={term('creditToReturn')}
          trailing={<CountBadge count={leftWithCredit} />}
          onPress={() => navigate('Credits')}
        />
      )}
      {changeRequests > 0 && (
        <MenuRow
          icon={ArrowRightLeft}
          fill="yellow"
          title={term('requests')}
          trailing={<CountBadge count={changeRequests} />}
          onPress={() => navigate('ChangeRequests')}
        />
      )}
      {toPlan && (
        <MenuRow
          icon={GraduationCap}
          fill="blue"
          title={march('title')}
          hint={march('outgrow', { count: outgrown })}
          onPress={() => navigate('SchoolYear')}
        />
      )}
    </Menu>
  );
}
