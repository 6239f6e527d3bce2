import { fold, tidy } from '../core/text';
import { namesNobody, onlyAdditionsAround } from './additions';

/** The names by which a family's deposit may come. */
export interface NamedFamily {
  childNames: string[];
  guardianNames: string[];
  /** The one that Pay gives it. */
  senderName?: string;
  /** Those that a manager has matched to it. */
  earlierSenders: string[];
}

export interface Fit<F> {
  /** The families that the sender fits. */
  fitting: F[];
  /** Others that it brings to mind. They are suggested, and never matched. */
  similar: F[];
  /** Those of `fitting` that it was matched to before. */
  earlier: F[];
}

/** Letters and digits alone. A mask stays, or 김*준 would be 김준. */
export const nameKey = (text: string) =>
  fold(text)
    .replace(/\([월화수목금토일모부,]+\)/g, '')
    .replace(/[○●?\ufffd]/g, '*')
    .replace(/[^\p{L}\p{N}*]/gu, '');

const withoutMonth = (key: string) => key.replace(/(1[0-2]|0?[1-9])월분?/g, '');

const PARENT_OF =
  /^(.{2,}?)(엄마|어머[니님]|아빠|아버[지님]|학부모|보호자|맘)$|^(.{3})[모부]$/;

/** A desk's list tells namesakes apart as 이하윤B, and a bank may put the surname of Kim Minjun last. */
function formsOf(name: string) {
  const [first = '', ...others] = tidy(name).split(' ');
  const hangul = /^[가-힣]{2,}/.exec(fold(name))?.[0];
  return [nameKey(name), hangul ?? nameKey(others.join('') + first)];
}

const givenName = (name: string) =>
  /^[가-힣]{1,2}([가-힣]{2})(?![가-힣])/.exec(fold(name))?.[1] ??
  nameKey(tidy(name).split(' ').at(-1) ?? '');

const masked = (name: string) => nameKey(name).replace(/^(.).(.)$/, '$1*$2');

function indexBy<F>(families: F[], keysOf: (family: F) => string[]) {
  const index = new Map<string, F[]>();
  for (const family of families)
    for (const key of new Set(keysOf(family)))
      if (key.length > 1 && !index.get(key)?.push(family))
        index.set(key, [family]);
  return index;
}

/** Each place in a sender where a key of the index stands. */
function mentionsIn<F>(key: string, index: Map<string, F[]>) {
  const mentions = [];
  for (let start = 0; start < key.length; start++)
    for (let end = start + 2; end <= key.length; end++)
      for (const family of index.get(key.slice(start, end)) ?? [])
        mentions.push({ family, start, end });
  return mentions;
}

/** Gives a function that finds whose a sender is. `branchWords` are further additions, such as class titles. */
export function senderFinder<F extends NamedFamily>(
  families: F[],
  branchWords: string[],
) {
  const words = new Set(
    branchWords
      .flatMap(text => [text, ...text.split(' ')])
      .map(nameKey)
      .filter(word => word.length > 1),
  );
  const namesSomeone = (key: string) =>
    !namesNobody(key, piece => words.has(piece));
  // A contact entered as 민준 엄마 has no name of her own here, and any 민준's mother might write that.
  const isOwnName = (name: string) =>
    !PARENT_OF.test(nameKey(name)) && namesSomeone(nameKey(name));
  const byName = indexBy(
    families,
    ({ childNames, guardianNames, senderName = '' }) =>
      [...childNames, ...guardianNames.filter(isOwnName)]
        .flatMap(formsOf)
        .concat(nameKey(senderName)),
  );
  const byHint = indexBy(families, ({ childNames, guardianNames }) => [
    ...childNames.map(givenName),
    ...[...childNames, ...guardianNames].map(masked),
  ]);
  const byEarlier = indexBy(families, family =>
    family.earlierSenders.map(nameKey).map(withoutMonth).filter(namesSomeone),
  );
  const ownNames = new Map<F, string[]>();

  return (sender: string): Fit<F> => {
    const key = nameKey(sender);
    const standsAlone = ({
      family,
      start,
      end,
    }: {
      family: F;
      start: number;
      end: number;
    }) => {
      const own = ownNames.get(family) ?? [
        ...family.childNames.map(givenName),
        ...[...family.childNames, ...family.guardianNames].map(nameKey),
      ];
      ownNames.set(family, own);
      return onlyAdditionsAround(
        key,
        start,
        end,
        piece => words.has(piece) || own.includes(piece),
      );
    };
    const mentions = mentionsIn(key, byName);
    const whole = mentions.filter(standsAlone);
    // Beside a whole name, another is no rival if it begins within it, or arises only where a space or bracket was dropped.
    const isRival = (mention: (typeof mentions)[number]) => {
      const { start, end } = mention;
      const isWithin = (outer: typeof mention) =>
        start === outer.start
          ? end < outer.end
          : outer.start < start &&
            start < outer.end &&
            (end <= outer.end || !whole.includes(mention));
      return (
        !whole.some(isWithin) &&
        (whole.includes(mention) ||
          tidy(sender).includes(key.slice(start, end)))
      );
    };
    const named = (whole.length > 0 ? mentions.filter(isRival) : mentions).map(
      each => each.family,
    );
    const hinted =
      whole.length > 0
        ? []
        : mentionsIn(key, byHint)
            .filter(standsAlone)
            .map(each => each.family);
    const earlier = byEarlier.get(withoutMonth(key)) ?? [];
    // 민준엄마 was one family's last month, and may be another 민준's now.
    const fitting = new Set([
      ...earlier,
      ...(whole.length > 0 ? named : []),
      ...(earlier.length > 0 ? hinted : []),
    ]);
    return {
      fitting: [...fitting],
      similar: [...new Set([...named, ...hinted])].filter(
        family => !fitting.has(family),
      ),
      earlier,
    };
  };
}
