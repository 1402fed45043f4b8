import type { Scope } from '../data/queries/related';
import type { Repository } from '../data/repository';
import type { Store } from '../data/store';
import type { Book } from '../domain/book';
import type { Day } from '../domain/days';
import type { Permission } from '../domain/people/permissions';
import type { Profile } from '../domain/records';
import type { Devices } from './devices';

interface Context<P extends Permission> {
  /** Who is asking. The gate has already checked their role. */
  actor: P extends 'public' ? Profile | undefined : Profile;
  today: Day;
  devices: Devices;
}

interface SignsIn {
  /** Changes who is signed in, if the use case succeeds. */
  signInAs(profileId: number | undefined): void;
}

export interface ReadContext<P extends Permission = 'signedIn'> extends Context<P> {
  store: Store;
}

export interface CommandContext<P extends Permission = 'signedIn'> extends ReadContext<P>, SignsIn {
  /** The gate commits whatever changed in it. */
  book: Book;
  /** Puts all that surrounds these orders, runs and customers in the book, with the short lists. */
  load(scope?: Scope): Promise<void>;
}

export interface TaskContext<P extends Permission = 'signedIn'> extends Context<P>, SignsIn {
  repository: Repository;
}

interface Defined<Kind, C, Input, Output> {
  kind: Kind;
  /** Tells this use case's results from another's in the query cache. */
  id: number;
  permission: Permission;
  run(context: C, input: Input): Promise<Output>;
}

export type Read<Input, Output> = Defined<'read', ReadContext<'public'>, Input, Output>;
export type Command<Input, Output> = Defined<'command', CommandContext<'public'>, Input, Output>;
export type Task<Input, Output> = Defined<'task', TaskContext<'public'>, Input, Output>;
export type UseCase<Input, Output> = Read<Input, Output> | Command<Input, Output> | Task<Input, Output>;

let lastId = 0;

/** Answers a question. */
export function read<P extends Permission, Output, Input = void>(
  permission: P,
  run: (context: ReadContext<P>, input: Input) => Promise<Output>,
): Read<Input, Output> {
  return { kind: 'read', id: ++lastId, permission, run } as Read<Input, Output>;
}

/** Changes the ledger, in one transaction. */
export function command<P extends Permission, Output, Input = void>(
  permission: P,
  run: (context: CommandContext<P>, input: Input) => Promise<Output>,
): Command<Input, Output> {
  return { kind: 'command', id: ++lastId, permission, run } as Command<Input, Output>;
}

/** Longer work with files, which takes its own turns at the repository. */
export function task<P extends Permission, Output, Input = void>(
  permission: P,
  run: (context: TaskContext<P>, input: Input) => Promise<Output>,
): Task<Input, Output> {
  return { kind: 'task', id: ++lastId, permission, run } as Task<Input, Output>;
}
