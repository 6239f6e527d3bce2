// What people type around a name when they send tuition. Anything else beside a name may make it another person's.

const WORDS = new Set(
  `농구 농구비 농구부 농구반 교실 클럽 아카데미 학원 학원비 체육 스포츠 유소년 훕벨
  수강 수강료 수강비 수업 수업료 수업비 교육비 교습비 강습 강습료 강습비 레슨 레슨비 훈련비 학비 원비 회비 월회비 월비 월납 비용 요금
  등록 등록비 재등록 신규 연장 미납 미납분 잔액 잔금 차액 추가 포함 합산 납부 납입 결제 이번달 지난달 다음달 한달 두달
  셔틀 셔틀비 차량 차량비 형제 자매 남매 쌍둥이 학생 어린이 회원 초등 중등 고등 초등부 중등부 고등부 주말 평일 취미 선수 정규 개인
  엄마 어머니 어머님 모친 아빠 아버지 아버님 부친 부모 학부모 보호자 할머니 할아버지 가족 감사합니다
  월 화 수 목 금 토 일 요일 요반 반 팀 분 치 비 모 부 맘 외 님
  입금 이체 송금 자동 타행 당행 계좌 현금 무통장 인터넷 모바일 스마트 폰뱅킹 오픈 뱅킹 전자금융 은행 뱅크 페이
  국민 신한 우리 하나 농협 기업 수협 신협 우체국 새마을 금고 카카오 카뱅 토스 네이버 케이 제로 지역화폐 kb nh ibk sc atm cd cms toss
  hoopbell basketball tuition fee fees class lesson lessons for and mom mum dad transfer
  january february march april may june july august september october november december jan feb apr jul aug sep sept oct nov dec`.split(
    /\s+/,
  ),
);

const NUMBERED =
  /^(\d+(년도?|월달?|일|개월|달|회|학년|분기|시|명|만?원)?|[초중고]\d|주\d회)$/;

/** Banks cut a sender short at about this length, often in the middle of a word. */
const CUT_FROM = 6;
const BEGINNINGS = new Set(
  [...WORDS].flatMap(word => [...word].map((_, at) => word.slice(0, at + 1))),
);

/** One more syllable or letter makes another name: 김민 and 김민수. No name ends in 맘. */
const COULD_BE_NAME = /^((?!맘)[가-힣](\d.*)?|[a-z]{1,2}|jun|mar)$/;
const SAFE_AFTER_FULL_NAME = /^([모부]|[초중고주]\d.*)$/;

function splitsInto(
  text: string,
  isPiece: (piece: string, start: number, end: number) => boolean,
) {
  const cuts = [0];
  for (let end = 1; end <= text.length; end++)
    if (cuts.some(start => isPiece(text.slice(start, end), start, end)))
      cuts.push(end);
  return cuts.includes(text.length);
}

const isCommon = (piece: string) => WORDS.has(piece) || NUMBERED.test(piece);

/** Such a sender, like 카카오페이 or 1월수강료, could be anyone. */
export const namesNobody = (
  key: string,
  isOwnWord: (piece: string) => boolean,
) => splitsInto(key, piece => isCommon(piece) || isOwnWord(piece));

/** Whether all of a sender but the name between `start` and `end` is additions. */
export function onlyAdditionsAround(
  key: string,
  start: number,
  end: number,
  isOwnWord: (piece: string) => boolean,
) {
  const [before, name, after] = [
    key.slice(0, start),
    key.slice(start, end),
    key.slice(end),
  ];
  const isWord = (piece: string) => isCommon(piece) || isOwnWord(piece);
  if (/\d$/.test(name) && /^\d/.test(after) && !/^\d\d?월/.test(after))
    return false;
  return (
    splitsInto(
      before,
      (piece, _, to) =>
        isWord(piece) && !(to === before.length && /^\D$/.test(piece)),
    ) &&
    splitsInto(after, (piece, from, to) => {
      if (from === 0 && COULD_BE_NAME.test(piece))
        return (
          name.length >= 3 && SAFE_AFTER_FULL_NAME.test(piece) && isWord(piece)
        );
      return (
        isWord(piece) ||
        (to === after.length &&
          key.length >= CUT_FROM &&
          /[가-힣]/.test(piece) &&
          BEGINNINGS.has(piece))
      );
    })
  );
}
