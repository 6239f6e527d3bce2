import type { SheetRow } from '../core/files';
import { fold } from '../core/text';
import { remarksAway, setsAside, statusIn } from './attending';
import type { Layout } from './columns';
import { IMPORT_FIELDS, type ImportField, type Typed } from './fields';
import { withoutResidentNumbers } from './residentNumbers';
import { holdsMobile } from './tables';

/** Longer than any field allows, so that a text which is cut is also refused. */
export const LONGEST_TYPED = 500;

const NOTHING = /^(\p{Pd}+|[.?x]|n\/a|none|null|없음|미상|미정|모름)?$/u;
const DITTO = /^(〃|"|''|상동|ditto)$/;

/** A value as it may be stored. */
export const keepable = (text: string, field?: ImportField) =>
  [
    ...withoutResidentNumbers(
      text.slice(0, 2 * LONGEST_TYPED + 20),
      field === 'birthDate',
    ),
  ]
    .slice(0, LONGEST_TYPED)
    .join('');

/** Takes each field's text out of the rows of one table. */
export function cellReader(layout: Layout, headers: string[]) {
  const places = new Map(
    IMPORT_FIELDS.map(field => [
      field,
      layout.filter(column => column.field === field).map(({ at }) => at),
    ]),
  );
  const read = new Set(layout.map(({ at }) => at));

  /** Many lists have no status column, and write 휴원 among the remarks or behind the name. */
  const remarkIn = (cells: string[], name = '') =>
    name.split(/[([]/).slice(1).find(setsAside)?.replace(/[)\]]/, '') ??
    cells.find(
      (cell, at) =>
        cell && !read.has(at) && remarksAway(cell, headers[at] ?? ''),
    );

  return ({ cells, merged }: SheetRow, above: Typed = {}) => {
    const typed: Typed = {};
    for (const [field, columns] of places) {
      const values = columns
        .map(at =>
          field === 'status'
            ? statusIn(cells[at] ?? '', headers[at] ?? '')
            : (cells[at] ?? ''),
        )
        .filter(text => !NOTHING.test(fold(text)));
      let [value] = values;
      if (!value) continue;
      if (DITTO.test(value)) value = above[field] ?? value;
      else if (field === 'phone') value = values.find(holdsMobile) ?? value;
      else if (field === 'classes') value = values.join('\n');
      else if (field === 'status') value = values.join(' ');
      else if (field === 'name')
        value = values.join(/[가-힣]/.test(value) ? '' : ' ');
      typed[field] = keepable(value, field);
    }

    const remark = remarkIn(cells, typed.name);
    if (remark) typed.status = keepable(remark);
    // A name merged over a row for each parent is one child, under the first number.
    if (above.phone && places.get('name')?.some(at => merged?.includes(at)))
      return { ...typed, phone: above.phone, guardian: above.guardian };
    return typed;
  };
}
