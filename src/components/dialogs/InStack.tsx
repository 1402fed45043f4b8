import { useId, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';

import { CarryContexts, type Carry } from './CarryContexts';
import { putDialog, removeDialog, type StackedDialog } from './stack';

interface Props extends Pick<StackedDialog, 'title' | 'onRequestClose'> {
  children: ReactNode;
}

function Entry({ title, onRequestClose, children, carry }: Props & { carry: Carry }): null {
  const id = useId();
  const [fault, setFault] = useState<{ error: unknown }>();
  // Layout effects, so that a keystroke reaches its field before anything is drawn.
  useLayoutEffect(() =>
    putDialog(id, { title, onRequestClose, children, carry, onFault: (error) => setFault({ error }) }),
  );
  useLayoutEffect(() => () => removeDialog(id), [id]);
  if (fault) throw fault.error;
  return null;
}

/** While it is mounted, DialogHost draws its children, as if they were still here. */
export function InStack(props: Props): ReactElement {
  return <CarryContexts>{(carry) => <Entry {...props} carry={carry} />}</CarryContexts>;
}
