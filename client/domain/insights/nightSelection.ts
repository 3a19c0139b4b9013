import type { Night } from '../nights/night';
import { isInRange, type DateRange } from '../time/calendarDate';

/** Returns a copy of `nights`, oldest first. */
export function sortNights<Item extends Pick<Night, 'date'>>(nights: Item[]): Item[] {
  return [...nights].sort((first, second) => (first.date < second.date ? -1 : 1));
}

/** The `nights` dated within `range`, oldest first. */
export function selectNightsInRange(nights: Night[], range: DateRange): Night[] {
  return sortNights(nights.filter((night) => isInRange(night.date, range)));
}
