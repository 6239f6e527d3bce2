/** Presses the button that opens the file picker, and chooses these bytes in it. */
export async function chooseFile(phone, button, buffer, name = 'list.csv') {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap(button);
  await (
    await chooser
  ).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}
