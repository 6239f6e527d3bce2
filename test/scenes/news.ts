import { after, MINUTE } from '@hoopbell/domain';
import { barsText } from '../../mobile/src/i18n/bars';
import { commonText } from '../../mobile/src/i18n/common';
import { inboxText } from '../../mobile/src/i18n/inbox';
import { newsText } from '../../mobile/src/i18n/news';
import { socketFor } from '../support/http';
import { addMessages } from '../support/messages';
import { confirm, press, tab, tap } from './stage';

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
      '설 연휴로 2월 6일부터 9일까지 휴관합니다. 10일부터 정상 수업하며, 빠진 수업은 3월 말까지 보강할 수 있습니다. ',
    reply: '감사합니다. 목요일에 뵐게요!',
  },
};

const news = tab(commonText, 'News');
const reports = tap(newsText, 'reports');
const visitors = [news, tap(newsText, 'whoReads'), tap(barsText, 'title')];
const notices = tap(inboxText, 'notices');
const trainers = ({ phone }) => phone.tap(/Half-price|농구화/);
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
    { visitor: true },
  );
}

async function reported({ academy, account, language }) {
  const branch = { id: account.currentBranchId };
  const { neighbour, advert } = WORDS[language];
  const author = await academy.addParent(branch, { name: neighbour });
  const readers = {
    spam: await academy.addParent(branch),
    other: await academy.addParent(branch),
  };
  const createdAt = after(academy.context.clock.now(), -20 * MINUTE);
  const [message] = await addMessages(academy, branch, author, [advert], {
    createdAt,
    visitor: true,
  });
  for (const [reason, reader] of Object.entries(readers))
    await reader.post(`/messages/${message.id}/reports`, { reason });
  return message;
}

async function removed(stage) {
  await stage.account.delete(`/messages/${(await reported(stage)).id}`);
}

async function barredAccounts({ academy, account, language }) {
  const branch = { id: account.currentBranchId };
  const name = WORDS[language].neighbour;
  const [gone, present] = [
    await academy.addParent(branch),
    await academy.addParent(branch, { name }),
  ];
  for (const { id } of [gone, present])
    await account.put(`/branches/${branch.id}/bars/${id}`);
  await gone.post('/me/deletion', { password: gone.password });
}

async function formerPin({ academy, account, language }) {
  const branch = { id: account.currentBranchId };
  const coach = await academy.addAdmin(branch);
  const [{ id }] = await addMessages(academy, branch, coach, [
    WORDS[language].notice,
  ]);
  const admin = await socketFor(academy.url, coach.accessToken);
  admin.send({ type: 'pin', id });
  admin.send({ type: 'unpin', id });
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
    commit: [
      ({ phone }) => phone.page.getByRole('radio').first().click(),
      confirm('Send report'),
    ],
    success: 'Reported to the staff',
  },
  {
    name: 'blocked',
    as: 'newcomer',
    arrange: async stage =>
      stage.account.post(`/messages/${(await reported(stage)).id}/block`),
    steps: [news, tap(newsText, 'blockedMembers')],
    commit: [confirm(/^Unblock/)],
    success: 'Unblocked',
  },
  {
    name: 'reports',
    as: 'newAdmin',
    arrange: reported,
    steps: [news, reports],
    reads: true,
    commit: [press('Keep')],
    success: 'The message stays',
  },
  { name: 'reports-empty', as: 'newAdmin', steps: [news, reports] },
  {
    name: 'report-from-notice',
    as: 'newAdmin',
    arrange: reported,
    steps: [notices, trainers],
  },
  {
    name: 'remove-message',
    as: 'newAdmin',
    arrange: reported,
    steps: [news, trainers, tap(newsText, 'removeTitle')],
    commit: [confirm('Remove')],
    success: 'Message removed',
  },
  {
    name: 'removed-messages',
    as: 'newAdmin',
    arrange: removed,
    steps: [news, reports, tab(newsText, 'removed')],
  },
  {
    name: 'removed-author',
    as: 'newAdmin',
    arrange: removed,
    steps: [news, tap(newsText, 'seeAuthor')],
    commit: [confirm(/^Mute Max/), confirm('Mute')],
    success: 'Featherstonehaugh is muted',
  },
  {
    name: 'pin-from-notice',
    as: 'newcomer',
    arrange: formerPin,
    steps: [notices, ({ phone }) => phone.tap(/^Pinned news from|새 공지/)],
  },
  { name: 'readers', as: 'newcomer', steps: [news, tap(newsText, 'whoReads')] },
  {
    name: 'visitors',
    as: 'newAdmin',
    arrange: reported,
    steps: visitors,
    reads: true,
  },
  {
    name: 'bar',
    as: 'newAdmin',
    arrange: reported,
    steps: [...visitors, tap(barsText, 'bar')],
    commit: [confirm('Bar')],
    success: /^(?!Nobody).* is barred$/,
  },
  {
    name: 'barred',
    as: 'newAdmin',
    arrange: barredAccounts,
    steps: [...visitors, tab(barsText, 'barred')],
    commit: [press(/^Lift bar: Max/), confirm('Lift bar')],
    success: 'The bar is lifted',
  },
  {
    name: 'room-closed',
    as: 'newcomer',
    async arrange({ academy, account: { id, currentBranchId } }) {
      const coach = await academy.addAdmin({ id: currentBranchId });
      await coach.put(`/branches/${currentBranchId}/bars/${id}`);
    },
    steps: [news],
  },
];
