import { LANGUAGES } from '@hoopbell/domain';
import path from 'node:path';
import { scenesByArea } from '../scenes';
import { onePhone } from '../scenes/onePhone';
import { play, STATES, widthsOf } from '../scenes/stage';
import { test } from '../support/browser';
import { ROOT } from '../support/serverProcess';

/** SCENES narrows the run to the pictures whose names match. */
const wanted = new RegExp(process.env.SCENES ?? '');

for (const [area, scenes] of Object.entries(scenesByArea)) {
  for (const language of LANGUAGES) {
    for (const width of widthsOf(area)) {
      test(`${area} ${language} ${width}`, async ({ academy, open }) => {
        const reopen = onePhone(open);
        for (const scene of scenes) {
          for (const state of [undefined, ...(scene.reads ? STATES : [])]) {
            const name = [scene.name, state].filter(Boolean).join('.');
            if (!wanted.test(name)) continue;
            await test.step(name, async () => {
              const phone = await play(scene, {
                academy,
                open: reopen,
                language,
                width,
                state,
              });
              await phone.page.screenshot({
                path: path.join(
                  ROOT,
                  'screenshots',
                  `${language}-${width}`,
                  area,
                  `${name}.png`,
                ),
              });
            });
          }
        }
      });
    }
  }
}

test.use({ academyOptions: { seed: true } });
