import { getChoseong } from 'es-hangul';
import { fold } from '../core/text';

/** What a branch is found by: its name and district, and the initials of their Hangul. */
export const branchSearchText = ({
  name,
  district,
}: {
  name: string;
  district: string;
}) =>
  [name, district]
    .flatMap(text => [fold(text), fold(getChoseong(text))])
    .join('\n');
