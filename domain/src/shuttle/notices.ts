import { seoulTime } from '../core/dates';
import { noticeKind } from '../core/notice';
import { legLines, type NamedLegs } from './plans';
import { runName } from './record';
import type { Run } from './runs';
import type { Trip } from './trips';

interface OfChild {
  childId: string;
  childName: string;
}
type OnDay = OfChild & { date: string };
type OfRide = OfChild & { enrollmentId: string; title: string };
type OfRun = Pick<Run, 'date' | 'vanName' | 'direction'> & {
  runId: string;
  time: string;
};
export interface RideNews
  extends
    OnDay,
    Pick<Trip, 'direction' | 'vanName' | 'stopName' | 'at' | 'metBy'> {
  news: 'aboard' | 'got_off' | 'no_show' | 'not_met' | 'returned' | 'none';
  /** It replaces something that the family was told before. */
  corrected: boolean;
}

const joined = (...parts: (string | null | false)[]) =>
  parts.filter(Boolean).join(' · ');

/** Only a pick-up and a drop-off happen at the child's stop; the rest happen at the gym. */
function whereAndWhen({ news, direction, vanName, stopName, at }: RideNews) {
  const boarding = news === 'aboard' || news === 'no_show';
  const atStop =
    direction === 'to_class'
      ? boarding
      : news === 'got_off' || news === 'not_met';
  return joined(at && seoulTime(at), atStop && stopName, vanName);
}

const theDay = ({ childId, date }: OfChild & { date?: string }) =>
  ({ to: 'rides', childId, date }) as const;
const theRun = ({ runId, date }: OfRun) =>
  ({ to: 'run', runId, date }) as const;

export const shuttleNotices = {
  ride_news: noticeKind<RideNews>({
    en: d => [
      `${d.corrected ? 'Correction: ' : ''}${d.childName} ${
        {
          aboard:
            d.direction === 'home'
              ? 'is on the van home'
              : 'is on the van to class',
          got_off:
            d.direction === 'home' ? 'got off the van' : 'got off at the gym',
          no_show:
            d.direction === 'home'
              ? 'did not board for home'
              : 'was not at the stop',
          not_met: 'was not met, and stays on the van',
          returned: 'was brought back to the gym',
          none: 'has no record on the van',
        }[d.news]
      }`,
      joined(whereAndWhen(d), d.metBy && `with ${d.metBy}`),
    ],
    ko: d => [
      `${d.corrected ? '[정정] ' : ''}${d.childName}: ${
        {
          aboard:
            d.direction === 'home'
              ? '하원 차량에 탔습니다'
              : '등원 차량에 탔습니다',
          got_off:
            d.direction === 'home'
              ? '차량에서 내렸습니다'
              : '체육관에 도착했습니다',
          no_show:
            d.direction === 'home'
              ? '하원 차량에 타지 않았습니다'
              : '정류장에 나오지 않았습니다',
          not_met: '마중 나온 분이 없어 차량에 있습니다',
          returned: '체육관으로 돌아왔습니다',
          none: '앞선 차량 기록이 취소되었습니다',
        }[d.news]
      }`,
      joined(whereAndWhen(d), d.metBy && `인계: ${d.metBy}`),
    ],
    link: theDay,
  }),
  ride_set: noticeKind<OfRide & NamedLegs>({
    en: d => [
      `${d.childName}: shuttle for ${d.title}`,
      legLines(d, 'en') || 'The usual ride has ended.',
    ],
    ko: d => [
      `${d.childName}: ${d.title} 차량 안내`,
      legLines(d, 'ko') || '정기 차량 이용이 종료되었습니다.',
    ],
    link: theDay,
  }),
  ride_day_set: noticeKind<OnDay & NamedLegs>({
    en: (d, f) => [
      `${d.childName}: shuttle on ${f.day(d.date)}`,
      legLines(d, 'en'),
    ],
    ko: (d, f) => [
      `${d.childName}: ${f.day(d.date)} 차량 안내`,
      legLines(d, 'ko'),
    ],
    link: theDay,
  }),
  ride_declined: noticeKind<OfRide & { reason: string }>({
    en: d => [
      `${d.childName}: shuttle request declined`,
      joined(d.title, d.reason),
    ],
    ko: d => [`${d.childName}: 차량 신청 반려`, joined(d.title, d.reason)],
    link: theDay,
  }),
  ride_requested: noticeKind<OfRide>({
    en: d => [`${d.childName}: shuttle request`, d.title],
    ko: d => [`${d.childName}: 차량 신청`, d.title],
    link: ({ enrollmentId }) => ({ to: 'usualRide', enrollmentId }),
  }),
  van_has_left: noticeKind<OnDay>({
    en: d => [
      `The van may not stop for ${d.childName}`,
      'It set off before the absence was taken back. Please call the branch.',
    ],
    ko: d => [
      `${d.childName}: 차량이 정차하지 못할 수 있습니다`,
      '결석 알림을 취소하기 전에 차량이 출발했습니다. 지점으로 전화해 주세요.',
    ],
    link: theDay,
  }),
  rides_outdated: noticeKind<{ title: string; count: number }>({
    en: d => [
      `${d.title} has moved: check its rides`,
      `Usual rides that still have their old times: ${d.count}`,
    ],
    ko: d => [
      `${d.title} 시간 변경: 차량 시간을 확인해 주세요`,
      `예전 시간 그대로인 차량 배정 ${d.count}건`,
    ],
    link: () => ({ to: 'usualRide' }),
  }),
  run_not_started: noticeKind<OfRun>({
    en: d => [
      `${runName(d, 'en')} has not started`,
      `It was due at ${d.time}, and has riders.`,
    ],
    ko: d => [
      `${runName(d, 'ko')} 운행이 시작되지 않았습니다`,
      `${d.time} 출발 예정이며 탑승할 학생이 있습니다.`,
    ],
    link: theRun,
  }),
  run_still_open: noticeKind<OfRun>({
    en: d => [
      `${runName(d, 'en')} is still open`,
      `Its last stop was due at ${d.time}. Check that the van is empty.`,
    ],
    ko: d => [
      `${runName(d, 'ko')} 운행이 종료되지 않았습니다`,
      `마지막 정류장 예정 시각은 ${d.time}입니다. 차량에 남은 학생이 없는지 확인해 주세요.`,
    ],
    link: theRun,
  }),
  run_not_boarded: noticeKind<OfRun & OfChild>({
    en: d => [
      `${d.childName} has not boarded for home`,
      `Marked present, and due on ${d.vanName} at ${d.time}.`,
    ],
    ko: d => [
      `${d.childName}: 하원 차량 미탑승`,
      `출석했으나 ${d.time} ${d.vanName} 탑승 기록이 없습니다.`,
    ],
    link: theRun,
  }),
  run_stranded: noticeKind<OfRun & OfChild>({
    en: d => [
      `${d.childName} has no class, and no ride home`,
      `Picked up by ${d.vanName} for a class that is off. Please call the family.`,
    ],
    ko: d => [
      `${d.childName}: 휴강인데 하원 차량 없음`,
      `${d.vanName} 편으로 등원했으나 수업이 없습니다. 보호자에게 연락해 주세요.`,
    ],
    link: theRun,
  }),
  run_not_marked: noticeKind<OfRun & OfChild>({
    en: d => [
      `${d.childName} is not marked present`,
      `Got off ${d.vanName} at the gym for the ${d.time} class. Please find the child.`,
    ],
    ko: d => [
      `${d.childName}: 하차 후 출석 미확인`,
      `${d.vanName}에서 내렸으나 ${d.time} 수업 출석 기록이 없습니다. 학생을 확인해 주세요.`,
    ],
    link: theRun,
  }),
  run_reopened: noticeKind<OfRun & OfChild>({
    en: d => [
      `${d.childName} may still be on ${d.vanName}`,
      `The ${d.time} run was closed with no record of this child getting off. It is open again: check the van.`,
    ],
    ko: d => [
      `${d.childName}: ${d.vanName} 하차 기록 없음`,
      `${d.time} 운행이 하차 기록 없이 종료되어 다시 열렸습니다. 차량을 확인해 주세요.`,
    ],
    link: theRun,
  }),
};
