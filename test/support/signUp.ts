import { i18n } from '../../mobile/src/i18n';
import { authText } from '../../mobile/src/i18n/auth';
import { familyText } from '../../mobile/src/i18n/family';
import { signUpText } from '../../mobile/src/i18n/signUp';

export const newParent = {
  name: 'Kim Sora',
  phone: '010-0008-0001',
  birthDate: '1985-03-12',
  password: 'a long enough phrase',
  termsConsent: true,
  guardianConsent: true,
};

export const newChild = {
  name: 'Jiho',
  birthDate: '2016-05-14',
  gender: 'M',
  school: 'Daechi',
  district: 'Gangnam-gu',
  grade: 4,
};

const english = (texts, key) => i18n.getFixedT('en', texts.namespace)(key);

/** Opens sign-up from Welcome and fills in its first step. */
export async function fillParent(phone, overrides = {}, say = english) {
  const parent = { ...newParent, ...overrides };
  await phone.tap(say(authText, 'createAccount'));
  await phone.fill(say(familyText, 'yourName'), parent.name);
  await phone.fill(say(familyText, 'phone'), parent.phone);
  await phone.fill(say(familyText, 'birthDate'), parent.birthDate);
  await phone.fill(say(authText, 'password'), parent.password);
  for (const consent of ['termsConsent', 'guardianConsent'])
    await phone.role('checkbox', say(signUpText, consent)).click();
}

/** Fills in the last child on the screen. */
export async function fillChild(phone, overrides = {}, say = english) {
  const { name, gender, grade, ...typed } = { ...newChild, ...overrides };
  for (const [key, text] of Object.entries({ childName: name, ...typed }))
    await phone.field(say(familyText, key)).last().fill(text);
  await phone.role('radio', say(familyText, gender)).last().click();
  await phone
    .role('radio', new RegExp(`^(Grade |초)${grade}$`))
    .last()
    .click();
}
