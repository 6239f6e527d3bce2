import { commonText } from '../../mobile/src/i18n/common';
import { enrollmentText } from '../../mobile/src/i18n/enrollment';
import { historyText } from '../../mobile/src/i18n/enrollmentHistory';
import { tab, tap } from './stage';

const classes = tab(commonText, 'Classes');
const history = [tab(commonText, 'MyPage'), tap(historyText, 'title')];
const ending = [...history, tap(historyText, 'end')];
const enroll = ({ phone, say }) =>
  phone.page
    .getByRole('button', { name: say(enrollmentText, 'enroll') })
    .first()
    .click();

export const enrollmentScenes = [
  { name: 'classes', as: 'parent', steps: [classes], reads: true },
  {
    name: 'classes-start-month',
    as: 'admin',
    steps: [classes, tap(enrollmentText, 'startMonth')],
  },
  { name: 'classes-none', as: 'newcomer', steps: [classes] },
  { name: 'enroll', as: 'parent', steps: [classes, enroll], reads: true },
  { name: 'history', as: 'parent', steps: history, reads: true },
  { name: 'history-none', as: 'newcomer', steps: history },
  { name: 'end-month', as: 'parent', steps: ending },
  {
    name: 'cancel',
    as: 'parent',
    steps: [
      ...ending,
      ({ phone, say }) => phone.choose(say(historyText, 'now')),
    ],
  },
];
