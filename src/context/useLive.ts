import { keepPreviousData, useQuery, useQueryClient, type Query } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useId, useMemo, useRef } from 'react';

import type { RowsInView } from '../components/List';
import type { ReadState } from '../components/States';
import type { Gate } from '../services/gate';
import type { Page } from '../services/paging';
import type { Read } from '../services/useCase';
import { FIRST_PAGE, isSettled, NO_PAGES, pagesAround, settlePages, type Pages } from './pageWindow';
import { useGate } from './session';

/**
 * Says whether this screen is in view. One that is covered reads nothing. It is a function, not a value,
 * so that a change of tab does not draw both screens again.
 */
export const InViewContext = createContext((): boolean => true);

/** When a screen comes into view, reads what was committed while it was covered. */
export function useCatchUp(inView: boolean): void {
  const client = useQueryClient();
  useEffect(() => {
    if (!inView) return;
    const behind = ({ state }: Query): boolean => state.isInvalidated || state.data === undefined;
    void client.refetchQueries({ type: 'active', predicate: behind }, { cancelRefetch: false });
  }, [client, inView]);
}

export function liveQuery<Input, Output>(
  gate: Gate,
  read: Read<Input, Output>,
  input: Input,
): { queryKey: unknown[]; queryFn: () => Promise<Output> } {
  return { queryKey: [read.id, input], queryFn: () => gate.call(read, input) };
}

interface Options {
  /** Reads nothing, for an input that is not known yet. */
  skip?: boolean;
  /** While a new input is read, shows the last one's answer. For a search or a filter, never for an id. */
  smooth?: boolean;
}

/** An answer that follows the ledger. A read must return null, never undefined, for "nothing". */
export function useLive<Output>(read: Read<void, Output>): ReadState<Output>;
export function useLive<Input, Output>(
  read: Read<Input, Output>,
  input: Input,
  options?: Options,
): ReadState<Output>;
export function useLive<Input, Output>(
  read: Read<Input, Output>,
  input?: Input,
  options?: Options,
): ReadState<Output> {
  const gate = useGate();
  const inView = useContext(InViewContext);
  const { data, error, refetch } = useQuery({
    ...liveQuery(gate, read, input as Input),
    enabled: options?.skip ? false : inView,
    placeholderData: options?.smooth ? keepPreviousData : undefined,
  });
  return { data, error, retry: () => void refetch() };
}

/** Reads once, afresh, for a form's starting values. A cached answer could write old values back. */
export function useOnce<Input, Output>(read: Read<Input, Output>, input: Input): ReadState<Output> {
  const gate = useGate();
  const { data, error, refetch } = useQuery({
    queryKey: [read.id, input, useId()],
    queryFn: () => gate.call(read, input),
    staleTime: 'static',
    gcTime: 0,
  });
  return { data, error, retry: () => void refetch() };
}

export type Paged<Item> = ReadState<Item[]> & { more: (rows?: RowsInView) => void };

/** A long list for List, read a page at a time. */
export function usePaged<Input extends { after?: Cursor }, Item, Cursor>(
  read: Read<Input, Page<Item, Cursor>>,
  input: Input,
): Paged<Item> {
  const gate = useGate();
  const wanted = useRef(FIRST_PAGE);
  const { data, error, refetch, isPlaceholderData } = useQuery({
    queryKey: [read.id, input, 'pages'],
    queryFn: ({ client, queryKey }): Promise<Pages<Item, Cursor>> => {
      const state = client.getQueryState<Pages<Item, Cursor>>(queryKey);
      if (!state?.data) wanted.current = FIRST_PAGE;
      const held = state?.data ?? NO_PAGES;
      const freshFrom = state?.isInvalidated ? held.pages.length : held.freshFrom;
      return settlePages<Item, Cursor>({ ...held, freshFrom }, wanted.current, (after) =>
        gate.call(read, { ...input, after }),
      );
    },
    enabled: useContext(InViewContext),
    placeholderData: keepPreviousData,
    // The pages of an earlier search or filter are not kept.
    gcTime: 0,
  });
  const settle = (): void => {
    if (data && !isPlaceholderData && !isSettled(data, wanted.current))
      void refetch({ cancelRefetch: false });
  };
  // The list may have been scrolled while this answer was being read.
  useEffect(settle, [data, isPlaceholderData, refetch]);
  const more = (rows?: RowsInView): void => {
    if (!data || isPlaceholderData) return;
    wanted.current = rows
      ? pagesAround(data, rows.first, rows.last)
      : { ...wanted.current, to: data.pages.length };
    settle();
  };
  return {
    data: useMemo(() => data?.pages.flatMap((page) => page.items), [data]),
    error,
    retry: () => void refetch(),
    more,
  };
}

/** Several reads as one, ready when they all are. */
export function together<T extends Record<string, unknown>>(reads: {
  [K in keyof T]: ReadState<T[K]>;
}): ReadState<T> {
  const entries = Object.entries<ReadState<unknown>>(reads);
  const ready = entries.every(([, read]) => read.data !== undefined);
  return {
    data: ready ? (Object.fromEntries(entries.map(([name, read]) => [name, read.data])) as T) : undefined,
    error: entries.find(([, read]) => read.error)?.[1].error,
    retry: () => entries.forEach(([, read]) => read.retry()),
  };
}
