import { romanize } from 'es-hangul';
import { fold, wordsOf } from '../core/text';

const UNITS = {
  도: 'do',
  시: 'si',
  군: 'gun',
  구: 'gu',
  읍: 'eup',
  면: 'myeon',
  동: 'dong',
};
const UNIT = Object.entries(UNITS).flat().join('|');

/** The name has two syllables at least, so that 중구 and 목동 keep their endings. */
const NAME_AND_UNIT = new RegExp(`^(.*[가-힣\\d]{2}|[a-z\\d]{4,})(${UNIT})$`);
const DETACHED_ENDING = new RegExp(` (?=\\d|(?:${UNIT})(?: |$))`, 'g');

const REGIONS = new Set(
  '서울 부산 대구 인천 광주 대전 울산 세종 경기 강원 충북 충남 전북 전남 경북 경남 제주'
    .split(' ')
    .flatMap(region => [region, romanize(region)]),
);

const hasHangul = (text: string) => /[가-힣]/.test(text);

function split(place: string) {
  const [, name = place, unit = ''] = NAME_AND_UNIT.exec(place) ?? [];
  return { name, unit };
}

/** 강남 for 강남구, and yeonsu for yeonsugu. */
export const withoutUnit = (place: string) => split(place).name;

/** 서울시 for 서울특별시. */
export const shortCities = (text: string) =>
  text.replace(/(특별자치|특별|광역)(?=[시도])/g, '');

const isRegion = (place: string) => REGIONS.has(withoutUnit(place));

/** The places that a district names, narrowest first. Korean writes them the other way round. */
function placesIn(district: string) {
  const places = shortCities(wordsOf(district).join(' '))
    .replace(/학군|\b(school )?district\b/g, '')
    .replace(DETACHED_ENDING, '')
    .split(' ')
    .filter(Boolean);
  const narrowestFirst =
    isRegion(places.at(-1) ?? '') ||
    (district.includes(',') && !isRegion(places[0] ?? ''));
  return narrowestFirst ? places : places.reverse();
}

function samePlace(one: string, other: string) {
  // Different Hangul names can share a romanization, so it is used only across scripts.
  const spell = hasHangul(one) === hasHangul(other) ? fold : romanize;
  const spellings = (place: string) => {
    const { name, unit } = split(place);
    return { short: spell(name), full: spell(name) + spell(unit) };
  };
  const [a, b] = [spellings(one), spellings(other)];
  return a.full === b.full || a.short === b.full || a.full === b.short;
}

/**
 * Whether two districts differ only in spelling: 강남, 강남구, 서울시 강남구 and
 * Gangnam-gu are one. What both state must agree, so 서초구 is not 서초동, and
 * 서울 중구 is not 부산 중구.
 */
export function sameDistrict(one: string, other: string) {
  if (fold(one) === fold(other)) return true;
  const [[brief, ...briefWider] = [], [long, ...longWider] = []] = [one, other]
    .map(placesIn)
    .sort((a, b) => a.length - b.length);
  if (!brief || !long || !samePlace(brief, long)) return false;
  const among = (places: string[]) => (place: string) =>
    places.some(known => samePlace(known, place));
  // A word may be left out if it is a wider place, but not if it is part of the name, as in North Gangnam.
  const isWider = (place: string) =>
    isRegion(place) || Boolean(split(place).unit || split(long).unit);
  return (
    briefWider.every(among(longWider)) &&
    longWider.every(place => isWider(place) || among(briefWider)(place))
  );
}
