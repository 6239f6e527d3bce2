import * as z from 'zod';
import type { RosterRow } from '../attendance/schemas';
import * as field from '../core/fields';
import type { Language } from '../core/language';

export const DIRECTIONS = ['to_class', 'home'] as const;
export type Direction = (typeof DIRECTIONS)[number];
export const directionSchema = z.enum(DIRECTIONS);

/** Why a child with a stop is not expected on the van, in English and Korean. The server's `whyNotRiding` picks one. */
const NOT_RIDING = {
  absent: ['Absent', '결석'],
  excused: ['Excused', '인정 결석'],
  cant_come: ["Can't come", '결석 예정'],
  unticked: ['Taken off this day', '이날 차량 이용 취소'],
  announced: ['The family said so', '보호자가 알림'],
  other_van: ['Boarded on another run', '다른 운행편에 탑승'],
  too_late: ['Added after the run had finished', '운행 종료 후 추가됨'],
} as const;

export type NotRiding = keyof typeof NOT_RIDING;

/** `absenceReason` is what the family gave for not coming. */
export const notRidingText = (
  reason: NotRiding,
  language: Language,
  absenceReason?: string | null,
) =>
  [NOT_RIDING[reason][language === 'ko' ? 1 : 0], absenceReason]
    .filter(Boolean)
    .join(': ');

export const notRidingSchema = z
  .enum(Object.keys(NOT_RIDING) as NotRiding[])
  .nullable();

/** What has been recorded of one child on one run. */
export const riderProgressSchema = z.object({
  state: z.enum([
    'waiting',
    'aboard',
    'got_off',
    'returned',
    'no_show',
    'not_riding',
  ]),
  /** When the child came into that state. */
  at: field.instant.nullable(),
  boardedAt: field.instant.nullable(),
  /** When nobody came for the child, who stayed aboard. */
  notMetAt: field.instant.nullable(),
  metBy: z.string().nullable(),
});
export type RiderProgress = z.infer<typeof riderProgressSchema>;
export type RiderState = RiderProgress['state'];

export const hasRidden = ({ state }: { state: RiderState }) =>
  state === 'aboard' || state === 'got_off' || state === 'returned';

/** One child's way to or from one session. A child boarded on the spot has no stop or time. */
export const tripSchema = riderProgressSchema.extend({
  direction: directionSchema,
  vanName: z.string(),
  stopName: z.string().nullable(),
  time: field.time.nullable(),
  /** False for a child who was boarded on the spot, or whose ride has been taken away since. */
  planned: z.boolean(),
  /** The class has moved since the time was set. */
  outdated: z.boolean(),
  reason: notRidingSchema,
});
export type Trip = z.infer<typeof tripSchema>;

/** The van came for this child in vain, so nobody may assume that they are at the gym. */
export const missedPickUp = ({ trips }: { trips?: Trip[] }) =>
  Boolean(
    trips?.some(
      trip => trip.direction === 'to_class' && trip.state === 'no_show',
    ),
  );

/** What a coach must know of a child's trips, the weightiest thing only. */
export function tripFlag({
  trips,
  shuttle,
  status,
}: Pick<RosterRow, 'trips' | 'shuttle' | 'status'>) {
  if (!trips) return undefined;
  if (trips.some(trip => trip.state === 'returned')) return 'returned';
  if (missedPickUp({ trips }) && status !== 'present') return 'noShow';
  const brought = trips.find(
    trip => trip.direction === 'to_class' && hasRidden(trip),
  );
  if (brought && status && status !== 'present') return 'cameByVan';
  if (!shuttle && trips.some(hasRidden)) return 'unplanned';
  if (brought?.state === 'aboard' && !status) return 'onTheVan';
  if (shuttle && trips.length === 0) return 'unplaced';
  const [one, other] = trips.filter(
    trip => trip.state === 'not_riding' && trip.reason === 'announced',
  );
  if (other) return 'skips_both';
  return one && (`skips_${one.direction}` as const);
}
