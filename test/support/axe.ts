import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const axe = readFileSync(
  createRequire(import.meta.url).resolve('axe-core/axe.min.js'),
  'utf8',
);

/** What axe finds against WCAG AA. */
export async function violations(page) {
  await page.evaluate(axe);
  return page.evaluate(async () => {
    const results = await window.axe.run({
      runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
      resultTypes: ['violations'],
      selectors: false,
      elementRef: true,
    });
    // Korean writes a number and its counter together, so axe misses the 4 in a name such as 1월 4일.
    const words = text => ` ${text.match(/\d+|\p{L}+/gu)?.join(' ')} `;
    const namedWithCounter = ({ innerText, ariaLabel }) =>
      /\d[가-힣]/.test(ariaLabel) &&
      words(ariaLabel).includes(words(innerText));
    return results.violations.flatMap(({ id, nodes }) =>
      nodes
        .filter(
          ({ element }) =>
            id !== 'label-content-name-mismatch' || !namedWithCounter(element),
        )
        .map(node => `${id}: ${node.html.slice(0, 160)}`),
    );
  });
}
