import { after, MINUTE } from '@hoopbell/domain';
import { commonText } from '../../mobile/src/i18n/common';
import { newsText } from '../../mobile/src/i18n/news';
import { addMessages } from '../support/messages';
import { tab, tap } from './stage';

const WORDS = {
  en: {
    neighbour: 'Maximilian Featherstonehaugh',
    advert:
      'Half-price trainers, today only: https://shop.example.com/basketball/trainers/clearance',
    notice:
      'We are closed from 6 to 9 February for Seollal. Classes resume on the 10th, and every missed class can be made up before the end of March. ',
    reply: 'Thank you, see you on Thursday!',
  },
  ko: {
    neighbour: '황보아름다운',
    advert:
      '농구화 반값, 오늘만: https://shop.example.com/basketball/trainers/clearance',
    notice:
      '설 연휴로 2월 6일부터 9일까지 휴원합니다. 10일부터 정상 수업하며, 빠진 수업은 3월 말까지 보강할 수 있습니다. ',
    reply: '감사합니다. 목요일에 뵐게요!',
  },
};

const news = tab(commonText, 'News');
const reports = tap(newsText, 'reports');
const parking = ({ phone }) => phone.tap(/Is there parking|주차할 수/);
const write =
  text =>
  ({ phone, say, language }) =>
    phone.fill(say(newsText, 'message'), text(WORDS[language]));

async function longPins({ academy, account, language }) {
  const branch = { id: account.currentBranchId };
  const { notice, neighbour, advert } = WORDS[language];
  const pinnedAt = academy.context.clock.now();
  await addMessages(
    academy,
    branch,
    await academy.addAdmin(branch),
    Array(3).fill(notice.repeat(3)),
    { pinnedAt },
  );
  await addMessages(
    academy,
    branch,
    await academy.addParent(branch, { name: neighbour }),
    [advert],
  );
}

async function reported({ academy, account, language }) {
  const branch = { id: account.currentBranchId };
  const { neighbour, advert } = WORDS[language];
  const author = await academy.addParent(branch, { name: neighbour });
  const createdAt = after(academy.context.clock.now(), -20 * MINUTE);
  const [{ id }] = await addMessages(academy, branch, author, [advert], {
    createdAt,
  });
  for (const reason of ['spam', 'other'])
    await (
      await academy.addParent(branch)
    ).post(`/messages/${id}/reports`, { reason });
  return id;
}

export const newsScenes = [
  { name: 'room', as: 'parent', steps: [news], reads: true },
  {
    name: 'room-staff',
    as: 'admin',
    steps: [news, write(({ notice }) => notice.repeat(20).slice(0, 1010))],
  },
  { name: 'room-empty', as: 'newcomer', steps: [news] },
  {
    name: 'not-sent',
    as: 'newcomer',
    arrange: longPins,
    steps: [
      news,
      write(({ reply }) => reply),
      ({ phone }) => phone.context.setOffline(true),
      tap(newsText, 'send'),
    ],
  },
  {
    name: 'pins',
    as: 'newcomer',
    arrange: longPins,
    steps: [news, tap(newsText, 'pinnedCount', { count: 3 })],
  },
  { name: 'message-staff', as: 'admin', steps: [news, parking] },
  {
    name: 'report',
    as: 'parent',
    steps: [news, parking, tap(newsText, 'report')],
  },
  {
    name: 'blocked',
    as: 'newcomer',
    arrange: async stage =>
      stage.account.post(`/messages/${await reported(stage)}/block`),
    steps: [news, tap(newsText, 'blockedMembers')],
  },
  {
    name: 'reports',
    as: 'newAdmin',
    arrange: reported,
    steps: [news, reports],
    reads: true,
  },
  { name: 'reports-empty', as: 'newAdmin', steps: [news, reports] },
];
