import type { ReportReason } from './schemas';

export const reportReasonWords = {
  abuse: ['Abuse or harassment', '욕설·비방'],
  spam: ['Spam or advertising', '도배·광고'],
  privacy: ['Personal information', '개인정보 노출'],
  other: ['Something else', '기타'],
} satisfies Record<ReportReason, [english: string, korean: string]>;
