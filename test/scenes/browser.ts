import { commonText } from '../../mobile/src/i18n/common';
import { stayText } from '../../mobile/src/i18n/stay';
import { tab, tap } from './stage';

const visit =
  path =>
  async ({ phone: { page }, academy }) => {
    await page.goto(academy.url + path);
    await page.getByRole('heading').first().waitFor();
  };

const enterDetails = ({ academy }) =>
  academy.sql`update academy set business_name = '훕벨 농구교실', representative = '정대현',
    registration_number = '123-45-67890', address = '서울특별시 강남구 테헤란로 12, 3층',
    phone = '02-555-0134', email = 'privacy@example.com', privacy_officer = '윤미라'`;

/** Makes every date fail to draw, and takes the errors that follow off the phone's record. */
async function crash({ phone, say }) {
  await phone.page.evaluate(() => {
    for (const method of ['getDay', 'getUTCDay'])
      // eslint-disable-next-line no-extend-native -- Only in this page, which is reloaded.
      Date.prototype[method] = () => {
        throw new Error('Staged crash');
      };
  });
  await phone.tab(say(commonText, 'Attendance'));
  await phone.button(say(commonText, 'restart')).waitFor();
  const others = phone.faults.filter(fault => !fault.includes('Staged crash'));
  phone.faults.splice(0, Infinity, ...others);
}

export const browserScenes = [
  {
    name: 'shared-computer',
    steps: [
      visit('/app/sign-in'),
      ({ phone, say }) =>
        phone.role('checkbox', say(stayText, 'staySignedIn')).click(),
    ],
  },
  { name: 'no-such-page', as: 'parent', steps: [visit('/app/payment-status')] },
  {
    name: 'offline-nothing-saved',
    as: 'parent',
    steps: [
      tab(commonText, 'Attendance'),
      tap(commonText, 'nextMonth'),
      ({ phone }) => phone.context.setOffline(true),
      tap(commonText, 'nextMonth'),
      ({ phone, say }) =>
        phone.text(say(commonText, 'offlineUnsaved')).waitFor(),
    ],
  },
  { name: 'crash', as: 'parent', steps: [crash] },
  {
    name: 'no-camera',
    as: 'parent',
    steps: [
      visit('/app/scan'),
      ({ phone }) => phone.page.locator('video').waitFor({ state: 'detached' }),
    ],
  },
  {
    name: 'legal-details',
    as: 'newAdmin',
    async arrange({ academy, account }) {
      await academy.sql`update staff set duty = 'owner' where parent_id = ${account.id}`;
      await enterDetails({ academy });
    },
    steps: [visit('/app/legal-details')],
  },
  ...['privacy', 'delete-account'].map(name => ({
    name: `public-${name}`,
    arrange: enterDetails,
    steps: [visit(`/${name}`)],
  })),
];
