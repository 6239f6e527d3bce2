import { strings } from '.';

export const paperworkText = strings('paperwork', {
  yearStatements: ['Yearly statements', '교육비 납입 내역서'],
  yearStatementsHint: [
    'A PDF for each child, for your tax return',
    '연말정산에 참고할 자녀별 PDF',
  ],
  yearNote: [
    'Each lists what you paid in that year, less refunds. Whether it earns a tax credit depends on the child’s age; ask your employer or the tax office.',
    '해당 연도에 납부한 금액에서 환불액을 뺀 내역입니다. 세액공제 여부는 자녀의 나이에 따라 다르니 회사나 국세청에 확인해 주세요.',
  ],
  year: ['{{year}}', '{{year}}년'],
  pdfOf: ['PDF: {{name}}, {{year}}', 'PDF: {{name}}, {{year}}년'],
  nothingPaid: ['No statement yet', '아직 내역서가 없습니다'],
  nothingPaidHint: [
    'One appears here once an invoice is paid.',
    '청구된 수강료를 납부하면 내역서를 받을 수 있습니다.',
  ],

  cashBook: ['Money in and out', '입출금 장부'],
  cashBookHint: [
    'Day by day, with the cash receipts to issue',
    '일별 내역과 현금영수증 발급 대상',
  ],
  moneyIn: ['Money in', '입금'],
  wentOut: ['{{amount}} went out', '출금 {{amount}}'],
  movements: [{ one: '1 entry', other: '{{count}} entries' }, '{{count}}건'],
  cashReceipts: [
    { one: '1 needs a cash receipt', other: '{{count}} need a cash receipt' },
    '현금영수증 대상 {{count}}건',
  ],
  cashReceiptNote: [
    'Cash or a transfer for a sale of {{amount}} or more needs a cash receipt within five days. The file marks each one; issue them at Hometax.',
    '{{amount}} 이상 거래의 현금·계좌 이체는 5일 안에 현금영수증을 발급해야 합니다. 엑셀에 표시된 건을 홈택스에서 발급해 주세요.',
  ],
  noMoney: ['No money moved this month', '이 달의 입출금 내역이 없습니다'],
  noMoneyHint: [
    'Payments and refunds appear here on the day that they were made.',
    '수납과 환불이 생기면 날짜별로 표시됩니다.',
  ],
  exportMonth: ['Excel for {{month}}', '{{month}} 엑셀 받기'],
  exportYear: ['All {{year}}', '{{year}}년 전체'],
  noBusiness: [
    'Receipts lack the business details',
    '영수증에 사업자 정보가 없습니다',
  ],
  noBusinessHint: [
    "The owner can add the business's name, number and representative",
    '대표 계정에서 상호, 사업자등록번호, 대표자를 입력해 주세요',
  ],
});
