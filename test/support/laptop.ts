/** Presses an entry of the side menu, whatever count it carries. */
export async function openSection({ page }, name) {
  await page
    .getByRole('navigation')
    .getByRole('button', { name: new RegExp(`^${name}(,|$)`) })
    .click();
  await page.locator('nav[aria-busy=true]').waitFor({ state: 'detached' });
}

/** Drops files, given by name, on the window. */
export async function dropFiles({ page }, files) {
  const dataTransfer = await page.evaluateHandle(
    each => {
      const dragged = new DataTransfer();
      for (const [name, bytes] of each)
        dragged.items.add(new File([new Uint8Array(bytes)], name));
      return dragged;
    },
    Object.entries<Buffer>(files).map(([name, bytes]) => [name, [...bytes]]),
  );
  for (const type of ['dragover', 'drop'])
    await page.getByRole('main').dispatchEvent(type, { dataTransfer });
}

/** What a printer would be given: the text, and the number of A4 pages. */
export async function printed({ page }) {
  const pdf = await page.pdf({
    format: 'A4',
  });
  await page.emulateMedia({ media: 'print' });
  const text = await page.evaluate(() => document.body.innerText);
  await page.emulateMedia({ media: null });
  return {
    text,
    pages: pdf.toString('latin1').match(/\/Type \/Page\b/g).length,
  };
}
