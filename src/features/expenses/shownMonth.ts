import { useState } from 'react';
import { create } from 'zustand';

import type { Day } from '../../domain/days';

// The form goes back to whichever screen opened it, so it cannot hand the list a parameter.
const useLastSave = create<{ date?: Day }>(() => ({}));

/** Turns the list, if it is open, to the month of an expense that was just saved. */
export function showMonthOf(date: Day): void {
  useLastSave.setState({ date });
}

/** Any day in the month that the list shows: this one, until another is picked or saved in. */
export function useShownMonth(today: Day): [Day, (month: Day) => void] {
  const lastSave = useLastSave();
  const [picked, setPicked] = useState({ month: undefined as Day | undefined, after: lastSave });
  const month = picked.after === lastSave ? picked.month : lastSave.date;
  return [month ?? today, (chosen) => setPicked({ month: chosen, after: lastSave })];
}
