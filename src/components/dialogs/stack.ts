import type { ReactNode } from 'react';
import { create } from 'zustand';

import type { Carry } from './CarryContexts';

export interface StackedDialog {
  title: string;
  children: ReactNode;
  carry: Carry;
  /** Escape, or Android's Back. */
  onRequestClose: () => void;
  /** Hands a fault in drawing the content back to the screen that opened the dialog. */
  onFault: (error: unknown) => void;
}

/** The open dialogs by id, in the order of opening. The last is on top. */
export const useDialogStack = create<ReadonlyMap<string, StackedDialog>>(() => new Map());

/** One that is already open keeps its place. */
export function putDialog(id: string, dialog: StackedDialog): void {
  useDialogStack.setState((stack) => new Map(stack).set(id, dialog), true);
}

export function removeDialog(id: string): void {
  useDialogStack.setState((stack) => new Map([...stack].filter(([other]) => other !== id)), true);
}
