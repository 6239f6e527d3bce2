import { formats } from '../core/formats';
import { type Language, LANGUAGES } from '../core/language';
import { fold, tidy } from '../core/text';
import type { Class } from '../enrollment/schemas';
import { lettersOf } from './fields';

export type NamedClass = Pick<Class, 'id' | 'title' | 'weekday' | 'startTime'>;

const withTime = (
  { title, weekday, startTime }: NamedClass,
  language: Language,
) => `${title} (${formats[language].weekday(weekday)} ${startTime})`;

/** A class's title, with its day and time where another of the branch has that title too. */
export const classLabel = (
  one: NamedClass,
  all: NamedClass[],
  language: Language,
) =>
  all.some(
    other => other.id !== one.id && fold(other.title) === fold(one.title),
  )
    ? withTime(one, language)
    : one.title;

/** One cell for several classes. A title may hold a comma but no line break, which a spreadsheet may not show. */
export const classesCell = (labels: string[]) => labels.join(',\n');

const SEPARATOR = /([,;/+&|·、，])/;
const MOST_SEPARATORS_IN_TITLE = 8;

/** Reads the names of a branch's classes out of a spreadsheet's texts. */
export function classReader(classes: NamedClass[]) {
  function idsBy(keyOf: (text: string) => string) {
    const ids = new Map<string, Set<string>>();
    for (const each of classes)
      for (const key of [
        each.title,
        ...LANGUAGES.map(language => withTime(each, language)),
      ].map(keyOf))
        ids.set(key, (ids.get(key) ?? new Set<string>()).add(each.id));
    ids.delete('');
    return ids;
  }
  const index = (keyOf: (text: string) => string) => {
    let ids: Map<string, Set<string>> | undefined;
    return (name: string) => (ids ??= idsBy(keyOf)).get(keyOf(name));
  };
  const [exactly, loosely] = [index(fold), index(lettersOf)];

  /** The classes that go by a name: none, one, or several that share a title. */
  const named = (name: string) => [...(exactly(name) ?? loosely(name) ?? [])];
  const isKnown = (name: string) => named(name).length > 0;

  /** A separator parts two classes unless it stands inside a title, so the longest known run comes first. */
  function split(line: string): string[] {
    const pieces = line.split(SEPARATOR);
    let end = Math.min(pieces.length, 2 * MOST_SEPARATORS_IN_TITLE + 1);
    while (end > 1 && !isKnown(pieces.slice(0, end).join(''))) end -= 2;
    const first = tidy(pieces.slice(0, end).join(''));
    const words = first.split(' ');
    const names = !isKnown(first) && words.every(isKnown) ? words : [first];
    return end < pieces.length
      ? [...names, ...split(pieces.slice(end + 1).join(''))]
      : names;
  }

  const cells = new Map<string, string[]>();
  return {
    named,
    namesIn(cell: string) {
      const names =
        cells.get(cell) ??
        cell
          .split(/,?[\r\n]+/)
          .flatMap(split)
          .filter(Boolean);
      cells.set(cell, names);
      return names;
    },
    /** The class that a title or a sheet's name such as "수요반 명단" speaks of, if it is just one. */
    mentionedIn(title: string) {
      if (isKnown(title)) return title;
      const words = tidy(title).split(/[\s()[\]<>:]+/);
      const runs = words.flatMap((_, from) =>
        words.slice(from).map((__, to) =>
          words
            .slice(from, from + to + 1)
            .join(' ')
            .trim(),
        ),
      );
      const [longest, ...others] = runs
        .filter(isKnown)
        .sort((a, b) => b.length - a.length);
      return others.every(other => longest?.includes(other))
        ? longest
        : undefined;
    },
  };
}

export type ClassReader = ReturnType<typeof classReader>;
