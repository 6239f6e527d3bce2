import { lettersOf } from './fields';

// The ways in which a list says that a child has left, is away or is still waiting for a seat.

/** For a status column or a sheet's name, where any of these words says so. */
export const NOT_ATTENDING =
  /퇴원|퇴회|탈퇴|휴원|휴회|종료|중단|중지|정지|취소|대기|졸업|수료|그만|보류|체험|상담|미등록|비재원|\b(left|quit|withdrawn|inactive|former|paused|on leave|trial|waiting|waitlist(ed)?|cancell?ed|ended)\b/i;

const AWAY =
  '퇴원|퇴회|탈퇴|휴원|휴회|그만둠|대기자|withdrawn|inactive|onleave|wait(ing)?list(ed)?';
const WHEN = '(\\d|[년월일말명번]|부터|까지)*';
const WHO = '(생|자|중|함|예정|처리|원생|학생|회원)?(명단|목록|현황)?';
const LONGEST_REMARK = 60;

/** Only a text that says nothing else counts: "형 퇴원" and "정문에서 대기" do not. */
function saying(words: string) {
  const pattern = new RegExp(`^${WHEN}((${words})${WHO}){1,3}${WHEN}$`);
  return (text: string) =>
    text.length <= LONGEST_REMARK &&
    pattern.test(lettersOf(text.replace(/(?<=\S.)\(.*/, '')));
}

/** For a heading or a remark. In another column, 대기 may be about a payment or a uniform. */
export const setsAside = saying(`${AWAY}|대기|졸업|체험`);
const saysAway = saying(AWAY);

const REMARKS = /비고|메모|구분|특이|참고|기타|note|remark|comment/i;

/** Whether a cell of a column that is not read says that its child does not attend. */
export const remarksAway = (cell: string, header: string) =>
  (REMARKS.test(header) ? setsAside : saysAway)(cell);

/** A status cell in words. A date or a tick under 퇴원일, and a cross under 재원 여부, mean something only with their header. */
export function statusIn(cell: string, header: string) {
  if (/^(\d\d|[oyv○◯●✓✔예1]$|yes|true)/i.test(cell)) return `${header} ${cell}`;
  return /재원|수강|등록|상태/.test(header) &&
    /^([xn×✕0]|no|false|아니[오요])$/i.test(cell)
    ? '비재원'
    : cell;
}
