import { joinSyllables } from '../../mobile/src/i18n/wholeWords';
import { expect, test } from '../support/browser';

/** Runs in the page: an element's lines at several widths, with its own text or the one given. */
function linesOf(element, androidText) {
  const copy = element.parentElement.appendChild(element.cloneNode());
  copy.textContent = androidText ?? element.textContent;
  // Chromium and Android both break lines with ICU, and this is its plain rule.
  if (androidText) copy.style.wordBreak = 'normal';
  const range = document.createRange();
  const layouts = [140, 170, 200, 230, 260].map(width => {
    copy.style.width = `${width}px`;
    const lines = {};
    copy.textContent.split('').forEach((letter, index) => {
      if (/[\s\u2060]/.test(letter)) return;
      range.setStart(copy.firstChild, index);
      range.setEnd(copy.firstChild, index + 1);
      const { top } = range.getBoundingClientRect();
      lines[`at ${top}`] = (lines[`at ${top}`] ?? '') + letter;
    });
    return Object.values(lines);
  });
  copy.remove();
  return layouts;
}

test('the check-in code holds a wake lock, and its Korean wraps as on Android', async ({
  academy,
  open,
}) => {
  const { coach } = await academy.addRoster(['김민준']);
  const phone = await open(coach, {
    language: 'ko',
    // Headless Chromium has no display to hold.
    beforeLoad: context =>
      context.addInitScript(() => {
        window.wakeLocks = 0;
        navigator.wakeLock.request = async () => {
          window.wakeLocks++;
          return { release: async () => window.wakeLocks-- };
        };
      }),
  });
  const wakeLocks = () => phone.page.evaluate(() => window.wakeLocks);
  await phone.tap('출석 체크');
  await phone.choose(/QR/);
  await expect.poll(wakeLocks).toBe(1);

  const text = phone.text(/스캔/);
  const written = await text.textContent();
  const inBrowser = await text.evaluate(linesOf);
  expect(await text.evaluate(linesOf, joinSyllables(written))).toEqual(
    inBrowser,
  );
  expect(await text.evaluate(linesOf, written)).not.toEqual(inBrowser);
  await expect(phone.page.locator('body')).toHaveCSS('word-break', 'normal');

  // A browser drops the lock when its tab is hidden.
  await phone.page.evaluate(() => {
    window.wakeLocks = 0;
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect.poll(wakeLocks).toBe(1);
  await phone.tap(/^뒤로/);
  await expect.poll(wakeLocks).toBe(0);
});

test('a message pasted after a few typed digits signs in with its code', async ({
  academy,
  open,
}) => {
  const { coach } = await academy.addRoster(['A']);
  const phone = await open(undefined, { permissions: ['clipboard-write'] });
  await phone.tap('Sign in');
  await phone.tap('Get a sign-in code');
  await phone.fill('Mobile number or e-mail', coach.phone);
  await phone.tap('Send code');
  await phone.field('Six-digit code').pressSequentially('12');
  await phone.page.evaluate(
    message => navigator.clipboard.writeText(message),
    `${await academy.codeFor(coach.phone)} is your code. It works for 10 minutes.`,
  );
  await phone.page.keyboard.press('ControlOrMeta+V');
  await expect(phone.button('Take attendance')).toBeVisible();
});
