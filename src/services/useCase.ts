import type { Scope } from '../data/queries/related';
import type { Repository } from '../data/repository';
import type { Store } from '../data/store';
import type { Book } from '../domain/book';
import type { Day } from '../domain/days';
import type { Permission } from '../domain/people/permissions';
import type { Keyed, Profile, Records } from '../domain/records';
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
  /** Loads these orders, runs and customers and their related records, with the small tables such as products. */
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

/** Where a form's key is stored, and what to answer when a record with that key is already there. */
interface SavedOnce<C extends Keyed, Input, Output> {
  keyIn: C;
  repeat(saved: Records[C], input: Input, store: Store): Output | Promise<Output>;
}

/** For a command that answers with the record that it saved. */
export function keyIn<C extends Keyed>(collection: C): SavedOnce<C, unknown, Records[C]> {
  return { keyIn: collection, repeat: (saved) => saved };
}

/** Changes the ledger, in one transaction. With `once`, a second call with the same `key` changes nothing. */
export function command<P extends Permission, Output, Input = void, C extends Keyed = never>(
  permission: P,
  work: (context: CommandContext<P>, input: Input) => Promise<Output>,
  once?: SavedOnce<C, NoInfer<Input>, NoInfer<Output>>,
): Command<Input, Output> {
  const run: typeof work = async (context, input) => {
    if (!once) return work(context, input);
    const { store } = context;
    const saved = await store.records.withKey(once.keyIn, (input as { key?: string }).key);
    return saved ? once.repeat(saved, input, store) : work(context, input);
  };
  return { kind: 'command', id: ++lastId, permission, run } as Command<Input, Output>;
}

/** Longer work, such as a backup. It opens its own transactions, so other calls can run between them. */
export function task<P extends Permission, Output, Input = void>(
  permission: P,
  run: (context: TaskContext<P>, input: Input) => Promise<Output>,
): Task<Input, Output> {
  return { kind: 'task', id: ++lastId, permission, run } as Task<Input, Output>;
}
