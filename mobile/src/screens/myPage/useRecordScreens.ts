import { familiesApi } from '@hoopbell/domain';
import { useRead } from '../../api/useRead';
import { useFamiliesFor } from '../../hooks/useFamilies';
import { useTakesCards } from '../tuition/useCheckout';

/** Which of a family's lists the account has any use for. */
export function useRecordScreens() {
  const pays = useFamiliesFor('tuition.pay').length > 0;
  const takesCards = useTakesCards();
  return {
    Enrollments: pays,
    Payments: pays,
    Subscriptions: pays && takesCards,
    Makeups: true,
    Rides: Boolean(useRead(familiesApi.home, {}).data?.trips),
  };
}
