import { CARDS } from '../../dev/cards';

export const cardNumber = token =>
  CARDS.find(card => card.token === token).number;

/** Fills in and submits the open card sheet, in either language. */
export async function payByCard(phone, number = cardNumber('test_ok')) {
  const sheet = phone.page.getByRole('dialog').last();
  await sheet.getByLabel(/^(Card number|카드 번호)$/).fill(number);
  await sheet.getByLabel(/^(Expiry|유효기간)$/).fill('12/39');
  await sheet.getByLabel('CVC').fill('123');
  await sheet.getByRole('button').last().click();
}
