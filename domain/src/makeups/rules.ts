import { makeupDeadline, startOf } from '../attendance/rules';
import type { CalendarEntry } from '../attendance/schemas';
import { monthOf } from '../core/dates';
import { mismatch } from '../enrollment/rules';
import type { Child } from '../family/schemas';
import type { MakeupSlot, SlotBar } from './schemas';

/** Why a session of a child's calendar earns no makeup, or null when it earns one. */
export function absenceBar(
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
}

/** Why a session is no slot for a child, or null when it is one. */
export function slotBar(
  child: Pick<Child, 'gender' | 'district' | 'grade' | 'schoolYear'>,
  slot: SlotFacts,
  now: Date,
): SlotBar | null {
  if (slot.cancelled) return 'slot_cancelled';
  if (now >= startOf(slot)) return 'slot_passed';
  // A guest of any type of class is judged as for an open one: by grade and gender.
  const intake = { ...slot, type: 'open' as const, district: null };
  if (mismatch(child, intake, monthOf(slot.date))) return 'slot_unsuited';
  if (slot.joined) return 'slot_joined';
  return slot.seatsLeft > 0 ? null : 'slot_full';
}
