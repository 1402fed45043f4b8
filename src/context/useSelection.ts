import { useState } from 'react';

import { useAfterFrame } from '../components/useAfterFrame';
import { useWindowSize } from '../design/windowSize';
import { useGo } from './navigation';

export interface Selection {
  /** The record to show beside the list. There is none on a phone. */
  id: number | undefined;
  open: (id: number) => void;
  /** Keeps the record on show there, even if what is done to it moves it in the list or off it. */
  hold: () => void;
  /** Goes back to showing the first row. */
  reset: () => void;
}

/** For a SplitPage: a row opens beside its list on a tablet, and on its own screen on a phone. */
export function useSelection(screen: 'Order' | 'Customer', firstId: number | undefined): Selection {
  const { wide } = useWindowSize();
  const go = useGo();
  const [picked, setPicked] = useState<number>();
  // The list is drawn first, so that a keystroke in its search never waits for the detail.
  const shownId = useAfterFrame(firstId);
  return {
    id: wide ? (picked ?? shownId) : undefined,
    open: (id) => (wide ? setPicked(id) : go.to(screen, { id })),
    hold: () => setPicked(picked ?? shownId),
    reset: () => setPicked(undefined),
  };
}
