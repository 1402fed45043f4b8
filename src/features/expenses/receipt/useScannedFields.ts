import { useEffect, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { Day } from '../../../domain/days';

export interface Scannable {
  amount: string;
  date: Day;
}

type Name = keyof Scannable;
const NAMES: Name[] = ['amount', 'date'];

/** Who last set each field. One that is left out still has the value that the form began with. */
type Sources = Partial<Record<Name, 'user' | 'receipt'>>;

export interface KeptForm {
  values: Scannable;
  sources: Sources;
}

interface ScannedFields {
  fill(name: Name, value: string): void;
  /** Fills a field unless it holds something that the user entered. */
  suggest(name: Name, value: string): void;
  /** Takes back what came from a receipt. */
  withdraw(): void;
  keep(): KeptForm;
  restore(kept: KeptForm): void;
}

/** Remembers where a form's amount and date came from, which their values cannot tell: today may have been typed. */
export function useScannedFields(form: UseFormReturn<Scannable>): ScannedFields {
  const sources = useRef<Sources>({});
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        // setValue sends no type.
        callback: ({ name, type }) => {
          if (type === 'change' && (name === 'amount' || name === 'date')) sources.current[name] = 'user';
        },
      }),
    [form],
  );
  const fill = (name: Name, value: string): void => {
    form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
    sources.current[name] = 'receipt';
  };
  return {
    fill,
    suggest(name, value) {
      if (sources.current[name] !== 'user' || !form.getValues(name).trim()) fill(name, value);
    },
    withdraw() {
      for (const name of NAMES.filter((each) => sources.current[each] === 'receipt')) {
        form.resetField(name);
        sources.current[name] = undefined;
      }
    },
    keep: () => ({ values: form.getValues(), sources: sources.current }),
    restore(kept) {
      form.reset(kept.values, { keepDefaultValues: true });
      sources.current = kept.sources;
    },
  };
}
