import { makeupDeadline, startOf } from '../attendance/rules';
import type { CalendarEntry } from '../attendance/schemas';
import { monthOf } from '../core/dates';
import type { Language } from '../core/language';
import { mismatch } from '../enrollment/rules';
import type { Child } from '../families/schemas';
import { problemText } from '../problems';
import type { MakeupSlot, SlotRefusal } from './schemas';

/** Why a session of a child's calendar earns no makeup, or null when it earns one. */
export function absenceRefusal(
  entry: Pick<CalendarEntry, 'date' | 'makeup'> & { absent: boolean },
  today: string,
) {
  if (!entry.absent) return 'not_an_absence';
  if (entry.makeup) return 'missed_makeup';
  return today > makeupDeadline(entry.date) ? 'makeup_too_late' : null;
}

export interface SlotFacts extends MakeupSlot {
  cancelled: boolean;
  /** At that time the child has a class, this one or another, or a makeup for another absence. */
  joined: boolean;
  /** On that day the child is on leave from the class that they missed. */
  onLeave?: boolean;
}

/** Why a session is no slot for a child, or null when it is one. */
export function slotRefusal(
  child: Pick<Child, 'gender' | 'district' | 'grade' | 'schoolYear'>,
  slot: SlotFacts,
  now: Date,
): SlotRefusal | null {
  if (slot.cancelled) return 'slot_cancelled';
  if (now >= startOf(slot)) return 'slot_passed';
  // A guest of any type of class is judged as for an open one: by grade and gender.
  const intake = { ...slot, type: 'open' as const, district: null };
  if (mismatch(child, intake, monthOf(slot.date))) return 'slot_unsuited';
  if (slot.onLeave) return 'slot_on_leave';
  if (slot.joined) return 'slot_joined';
  return slot.seatsLeft > 0 ? null : 'slot_full';
}

/** Stands in for the class that a request clashed with, which the request does not keep. */
export const unnamedClash = (language: Language) => ({
  title: language === 'ko' ? '다른' : 'another class',
});

export const slotLostText = (refusal: SlotRefusal, language: Language) =>
  problemText(refusal, language, unnamedClash(language));
