import {
  DIRECTIONS,
  LEG_OF,
  legLines,
  type RidePlan,
  shuttleWords,
  type UsualRide,
} from '@hoopbell/domain';
import { useLanguage, useText } from '../../i18n';
import { ridesText } from '../../i18n/rides';

/** A plan, and a family's request, as a line for each direction. */
export function useRideLines() {
  const t = useText(ridesText);
  const language = useLanguage();
  const word = shuttleWords(language);
  return {
    plan: (plan: RidePlan, withVan = true) =>
      legLines(plan, language, withVan) || t('noUsual'),
    request: (request: NonNullable<UsualRide['request']>) =>
      DIRECTIONS.flatMap(direction => {
        const wish = request[LEG_OF[direction]];
        return wish
          ? `${word(direction)}: ${wish.stopName ?? t('elsewhere')}`
          : [];
      }).join('\n') || t('toEnd'),
  };
}
