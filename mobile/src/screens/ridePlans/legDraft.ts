import type {
  Direction,
  Input,
  Leg,
  PlanChoices,
  RidePlan,
  ridesApi,
} from '@hoopbell/domain';

export type PlanValues = Input<typeof ridesApi.setUsual>;
export type PlanWithChoices = RidePlan & PlanChoices;

/** A first guess at a leg: whoever already uses that stop gives the van and the time. */
export function legAt(
  { others, vans }: PlanChoices,
  direction: Direction,
  stopId: string | null | undefined,
  vanId = vans[0]?.id ?? '',
) {
  const there = others.filter(
    other => other.direction === direction && other.stopId === stopId,
  );
  const like = there.find(other => other.vanId === vanId) ?? there[0];
  return {
    vanId: like?.vanId ?? vanId,
    stopId: stopId ?? '',
    time: like?.time ?? '',
  };
}

const editable = (leg: Leg | null) =>
  leg && { vanId: leg.vanId, stopId: leg.stopId, time: leg.time };

export const planValues = ({
  toClass,
  home,
  startTime,
  endTime,
  revision,
}: RidePlan) => ({
  toClass: editable(toClass),
  home: editable(home),
  startTime,
  endTime,
  revision,
});

export const NO_LEGS = { toClass: null, home: null };
