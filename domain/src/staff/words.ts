import type { Duty } from '../access';
import type { Language } from '../core/language';

export const DUTY_NAMES: Record<Duty, Record<Language, string>> = {
  attendant: { en: 'Attendant', ko: '동승 선생님' },
  coach: { en: 'Coach', ko: '코치' },
  manager: { en: 'Manager', ko: '지점장' },
  owner: { en: 'Owner', ko: '대표' },
};
