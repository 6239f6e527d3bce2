import { cp, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { CARDS } from '../../dev/cards';
import { PASSWORD } from '../../dev/logins';
import { openAcademy } from '../support/academy';
import { expect, IN_PRODUCTION, test } from '../support/browser';
import { onDisk, openPhone } from '../support/phone';
import { rebuildIfStale } from '../support/productionBuild';
import { mark, save } from '../support/roster';
import { ROOT } from '../support/serverProcess';

const BUILD = path.join(ROOT, 'web/dist');

const storedForOffline = ({ page }) =>
  page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));

/** As on a slow connection, the socket is ready before the signed-in screens have arrived. */
function screensAfterSocket(context) {
  const [page] = context.pages();
  const ready = page
    .waitForEvent('websocket')
    .then(socket => socket.waitForEvent('framereceived'));
  return page.route('**/assets/home-*', route =>
    ready.then(() => route.continue()),
  );
}

test(
  '/ leads to an app that can be installed, opens offline and holds nothing of dev',
  IN_PRODUCTION,
  async ({ academy, open }) => {
    const {
      branch,
      coach,
      session,
      children: [child],
    } = await academy.addRoster(['Aram']);
    await save(coach, session, [mark(child, 'present')]);
    await academy.sql`update branches set bank_name = 'Hana', bank_account = '123-456-7890', bank_holder = 'HoopBell'`;
    await child.parent.post('/enrollments', {
      childId: child.id,
      classId: (await academy.addClass(branch, { weekday: 6 })).id,
      startMonth: '2027-01',
    });
    const phone = await open(child.parent, {
      path: '/',
      serviceWorkers: 'allow',
      beforeLoad: screensAfterSocket,
    });
    await expect.poll(() => onDisk(phone)).toContain('/attendance');
    await storedForOffline(phone);
    const devTools = await phone.context.newCDPSession(phone.page);
    expect(await devTools.send('Page.getAppManifest')).toMatchObject({
      errors: [],
      data: expect.stringContaining('standalone'),
    });
    await phone.tap(/^Pay\b/);
    const reportTransfer = phone.button("I've sent it");
    await reportTransfer.waitFor();
    await phone.tap('Back');

    await phone.context.setOffline(true);
    const tab = await phone.newTab('/app/attendance');
    await expect(tab.button('Thu 21 Jan: Present')).toBeVisible();
    await expect(tab.text(/You are offline · as of/)).toBeVisible();
    await phone.tap(/^Pay\b/);
    await reportTransfer.click();
    await expect(phone.text('Reconnect and try again')).toBeVisible();

    for (const name of await readdir(path.join(BUILD, 'assets'))) {
      const text = await readFile(path.join(BUILD, 'assets', name), 'latin1');
      for (const trace of [PASSWORD, CARDS[0].number, 'test_ok', '/dev/'])
        expect(text.includes(trace), `${trace} in ${name}`).toBe(false);
    }
  },
);

test(
  'after an upgrade, open tabs get the new version and lose no draft',
  IN_PRODUCTION,
  async ({ browser }, { outputDir: webBuild }) => {
    await rebuildIfStale('web');
    await cp(BUILD, webBuild, {
      recursive: true,
      filter: name => !/\.(br|gz)$/.test(name),
    });
    const academy = await openAcademy({ webBuild });
    const { coach } = await academy.addRoster(['Aram']);
    const roster = await openPhone(browser, academy.url, academy, coach, {
      serviceWorkers: 'allow',
    });
    try {
      await roster.tap('Take attendance');
      await roster.choose('Aram: Absent');
      await storedForOffline(roster);
      const idle = await roster.newTab();
      await idle.page
        .locator('[data-unopened=true] input')
        .waitFor({ state: 'attached' });
      const form = await roster.newTab('/app/edit-account');
      await form.field(/name/i).fill('Half a name');
      const versionIn = ({ page }) => page.locator('meta[name=version]');

      const old = await versionIn(roster).getAttribute('content');
      const script = version => `${webBuild}/assets/stored-${version}.js`;
      await academy.restart(async () => {
        // More failures than the connection has changes, so only a retry gets past them.
        await idle.page.route(
          '**/version.json',
          route => route.fulfill({ status: 503, json: {} }),
          { times: 4 },
        );
        await rename(script(old), script('next'));
        for (const name of [
          'index.html',
          'stored.html',
          'offline.js',
          'version.json',
        ]) {
          const file = path.join(webBuild, name);
          await writeFile(
            file,
            (await readFile(file, 'utf8')).replaceAll(old, 'next'),
          );
        }
      });

      // The whole app is stored again first.
      await expect(versionIn(idle)).toHaveAttribute('content', 'next', {
        timeout: 90_000,
      });
      await roster.tap('Update');
      await expect(versionIn(roster)).toHaveAttribute('content', 'next');
      await expect(roster.role('radio', 'Aram: Absent')).toBeChecked();
      await expect(form.field(/name/i)).toHaveValue('Half a name');
      await form.tap('Save');
      await expect(versionIn(form)).toHaveAttribute('content', 'next');
      expect(roster.faults).toEqual([]);
    } finally {
      await roster.context.close();
      await academy.close();
    }
  },
);

test(
  "check-in reads the camera, and in a messenger's browser that has none says how to go on",
  IN_PRODUCTION,
  async ({ academy, open }) => {
    const {
      coach,
      children: [{ parent }],
    } = await academy.addRoster(['Aram']);
    const door = await open(coach);
    await door.tap('Take attendance');
    await door.choose('QR code');
    await expect(door.text('0 of 1 present')).toBeVisible();
    const seen = (await door.page.screenshot()).toString('base64');

    const phone = await open(parent, {
      path: '/app/scan',
      userAgent: 'Mozilla/5.0 (Linux; Android 14; wv) KAKAOTALK/25.1.0',
    });
    await expect(phone.text('choose “Open in browser”')).toBeVisible();
    await expect(phone.button('Open in my browser')).toBeVisible();

    await phone.page.evaluate(async picture => {
      const image = new Image();
      image.src = `data:image/png;base64,${picture}`;
      await image.decode();
      const { width, height } = image;
      const lens = Object.assign(document.createElement('canvas'), {
        width,
        height,
      });
      setInterval(() => lens.getContext('2d').drawImage(image, 0, 0), 100);
      navigator.mediaDevices.getUserMedia = async () => lens.captureStream();
    }, seen);
    await phone.tap('Retry');
    await expect(phone.text('Aram is checked in')).toBeVisible();
  },
);
