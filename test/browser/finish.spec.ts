import { scenesByArea } from '../scenes';
import { onePhone } from '../scenes/onePhone';
import { LAPTOP, play } from '../scenes/stage';
import { violations } from '../support/axe';
import { expect, test } from '../support/browser';
import { lossyLine } from '../support/lossyLine';

test.use({ academyOptions: { seed: true } });

/** Texts in view that stick out of the window, are cut short, or show something meant for a machine. */
const flawedTexts = page =>
  page.evaluate(() =>
    [...document.querySelectorAll('[dir="auto"]:not(input, textarea)')]
      .filter(text => text.checkVisibility())
      .filter(text => {
        const { left, right } = text.getBoundingClientRect();
        const raw =
          /\b20[2-9]\d-\d\d-\d\d|[0-9a-f]{8}-[0-9a-f]{4}|\{\{|\b[a-z]+_[a-z]+\b|undefined|NaN/;
        return (
          left < -1 ||
          right > window.innerWidth + 1 ||
          text.scrollWidth > text.clientWidth + 1 ||
          raw.test(text.textContent)
        );
      })
      .map(text => text.textContent),
  );

async function expectFinished({ page }, { name }) {
  expect.soft(await violations(page), name).toEqual([]);
  expect.soft(await flawedTexts(page), name).toEqual([]);
}

for (const [area, scenes] of Object.entries(scenesByArea)) {
  const width = area === 'laptop' ? LAPTOP : 320;
  const finished = `every ${area} screen meets WCAG AA and fits ${width} px`;

  async function inEachScene({ academy, open, language }, check) {
    test.setTimeout(60_000 + scenes.length * 20_000);
    const stage = { academy, open: onePhone(open), language, width };
    for (const scene of scenes)
      await test.step(scene.name, () => check(scene, stage));
  }

  test(`${finished} in English, and saves once though its answer is lost`, ({
    academy,
    open,
  }) =>
    inEachScene({ academy, open, language: 'en' }, async (scene, stage) => {
      const saves = scene.commit || scene.success;
      const line = lossyLine(academy);
      const phone = await play(scene, {
        ...stage,
        network: saves && line.attach,
      });
      await expectFinished(phone, scene);
      await phone.goOn(scene.commit ?? []);
      if (scene.success) await line.expectSavedOnce(phone, scene.success);
    }));

  test(`${finished} in Korean`, ({ academy, open }) =>
    inEachScene({ academy, open, language: 'ko' }, async (scene, stage) =>
      expectFinished(await play(scene, stage), scene),
    ));
}
