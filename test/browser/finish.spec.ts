import axe from 'axe-core';
import { scenesByArea } from '../scenes';
import { play } from '../scenes/stage';
import { expect, test } from '../support/browser';

test.use({ academyOptions: { seed: true } });

async function violations(page) {
  await page.evaluate(axe.source);
  const results = await page.evaluate(() =>
    window.axe.run({
      runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
      resultTypes: ['violations'],
    }),
  );
  return results.violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 160)}`),
  );
}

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

// English at the narrowest width, because its texts are the longer ones.
for (const [area, scenes] of Object.entries(scenesByArea)) {
  test(`every ${area} screen meets WCAG AA and fits 320 px`, async ({
    academy,
    open,
  }) => {
    test.slow();
    for (const scene of scenes) {
      await test.step(scene.name, async () => {
        const { page, context } = await play(scene, {
          academy,
          open,
          language: 'en',
          width: 320,
        });
        expect.soft(await violations(page), scene.name).toEqual([]);
        expect.soft(await flawedTexts(page), scene.name).toEqual([]);
        await context.close();
      });
    }
  });
}
