import { createPortal } from 'react-dom';
import type {
  PrintedPage,
  PrintedTable,
} from '../../../mobile/src/ports/laptop';

/** The heading is part of the table's head, which a browser repeats on every page. */
function Printed({ heading, columns, rows, note }: PrintedTable) {
  const whole = columns.reduce((sum, column) => sum + column.share, 0);
  const kindOf = (at: number) => (columns[at]?.boxes ? 'box' : undefined);
  return (
    <section>
      <table>
        <colgroup>
          {columns.map(({ share }, at) => (
            <col key={at} style={{ width: `${(100 * share) / whole}%` }} />
          ))}
        </colgroup>
        <thead>
          {heading && (
            <tr>
              <th colSpan={columns.length} className="heading">
                {heading}
              </th>
            </tr>
          )}
          <tr>
            {columns.map((column, at) => (
              <th key={at} className={kindOf(at)}>
                {column.heading}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((cells, line) => (
            <tr key={line}>
              {cells.map((cell, at) => (
                <td key={at} className={kindOf(at)}>
                  <span>{cell}</span>
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
      {note && <p>{note}</p>}
    </section>
  );
}

/** paper.css hides it on the screen, and everything else in print. */
export const Paper = ({ pages }: { pages: PrintedPage[] }) =>
  createPortal(
    <div className="paper">
      {pages.map(({ title, subtitle, tables }, page) => (
        <article key={page}>
          <h1>{title}</h1>
          <p>{subtitle}</p>
          {tables.map((table, at) => (
            <Printed key={at} {...table} />
          ))}
        </article>
      ))}
    </div>,
    document.body,
  );
