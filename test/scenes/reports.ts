import { commonText } from '../../mobile/src/i18n/common';
import { reportsText } from '../../mobile/src/i18n/reports';
import { sessionsText } from '../../mobile/src/i18n/sessions';
import { tap } from './stage';

const report = [
  tap(sessionsText, 'manageBranch'),
  tap(reportsText, 'menuHint'),
];

const scrollTo =
  (texts, key) =>
  ({ phone, say }) =>
    phone.text(say(texts, key)).evaluate(view => view.scrollIntoView());

export const reportsScenes = [
  { name: 'report', as: 'owner', steps: report, reads: true },
  {
    name: 'report-chart',
    as: 'admin',
    steps: [...report, scrollTo(reportsText, 'chart')],
  },
  {
    name: 'report-classes',
    as: 'admin',
    steps: [...report, scrollTo(commonText, 'showMore')],
  },
  {
    name: 'report-list',
    as: 'admin',
    steps: [
      ...report,
      ({ phone }) => phone.tap(/^(₩[\d,]+ unpaid|미납 [\d,]+원)$/),
    ],
    reads: true,
  },
  { name: 'report-empty', as: 'newAdmin', steps: report },
];
