import type { PickSpreadsheet } from '../../mobile/src/ports/files';

const choose = () =>
  new Promise<File | undefined>(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = '.xlsx,.xlsm,.xls,.csv,.tsv,.txt';
    input.hidden = true;
    input.onchange = input.oncancel = () => {
      resolve(input.files?.[0]);
      input.remove();
    };
    // Safari reports nothing from an input that is not in the page.
    document.body.append(input);
    input.click();
  });

const base64Of = (file: File) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });

export async function readWithin(
  maxBytes: number,
  file?: File,
): ReturnType<PickSpreadsheet> {
  if (!file) return undefined;
  if (file.size > maxBytes) return 'too_large';
  return { name: file.name, base64: await base64Of(file) };
}

export const pickSpreadsheet: PickSpreadsheet = async maxBytes =>
  readWithin(maxBytes, await choose());
