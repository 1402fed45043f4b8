import { RELATED_COLLECTIONS, type Scope } from '../data/queries/related';
import type { Repository } from '../data/repository';
import type { Store } from '../data/store';
import { Book } from '../domain/book';
import { dayOf } from '../domain/days';
import { may, type Permission } from '../domain/people/permissions';
import type { Profile } from '../domain/records';
import { demand } from '../domain/refusal';
import type { Devices } from './devices';
import { proveIdentity, type Credentials } from './people/identity';
import type { UseCase } from './useCase';

/** Every read and write passes here. It knows who is signed in, checks their role and opens the transaction. */
export class Gate {
  private signedInId: number | undefined;
  /** The last profile read, kept to spare each call a query. Every commit clears it, so a change of role counts at once. */
  private known: Profile | undefined;
  private readonly listeners = new Set<() => void>();
  private confirmDate: (() => Promise<void> | undefined) | undefined;

  constructor(
    private readonly repository: Repository,
    readonly devices: Devices,
  ) {
    repository.onCommit(() => (this.known = undefined));
  }

  get profileId(): number | undefined {
    return this.signedInId;
  }

  onCommit(listener: () => void): () => void {
    return this.repository.onCommit(listener);
  }

  /** Called on every sign-in and sign-out, also when the profile's id stays the same. */
  onProfileChange(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Runs before every command, which it can hold up or refuse. Setup and PIN recovery skip it, so it locks nobody out. */
  beforeSaving(confirmDate: () => Promise<void> | undefined): void {
    this.confirmDate = confirmDate;
  }

  async signIn(credentials: Credentials): Promise<void> {
    await proveIdentity(this.repository, this.devices, credentials);
    this.become(credentials.profileId);
  }

  signOut(): void {
    this.become(undefined);
  }

  /** With credentials, acts once as that profile and leaves the current one signed in. */
  async call<Input, Output>(
    useCase: UseCase<Input, Output>,
    input: Input,
    as?: Credentials,
  ): Promise<Output> {
    const profileId = as?.profileId ?? this.signedInId;
    const answer = useCase.kind === 'command' && useCase.permission !== 'public' && this.confirmDate?.();
    // Even a brief await would let a later call into the queue ahead of this one.
    if (answer) await answer;
    if (as) await proveIdentity(this.repository, this.devices, as);
    let next: { profileId: number | undefined } | undefined;
    const output = await this.run(useCase, input, profileId, (id) => (next = { profileId: id }));
    if (next) this.become(next.profileId);
    return output;
  }

  private async run<Input, Output>(
    useCase: UseCase<Input, Output>,
    input: Input,
    profileId: number | undefined,
    signInAs: (profileId: number | undefined) => void,
  ): Promise<Output> {
    const { repository, devices } = this;
    const now = devices.now();
    const shared = { devices, today: dayOf(now) };
    const admit = (store: Store): Promise<Profile | undefined> =>
      this.admit(store, profileId, useCase.permission);
    switch (useCase.kind) {
      case 'read':
        return repository.read(async (store) =>
          useCase.run({ ...shared, store, actor: await admit(store) }, input),
        );
      case 'task':
        return useCase.run({ ...shared, repository, signInAs, actor: await repository.read(admit) }, input);
      case 'command':
        return repository.write(async (store) => {
          const actor = await admit(store);
          const stamp = { at: now.toISOString(), day: shared.today, by: actor?.id ?? 0 };
          const book = new Book(stamp, await store.records.counters());
          const load = (scope: Scope = {}): Promise<void> => loadRelated(store, book, scope);
          const output = await useCase.run({ ...shared, store, actor, book, load, signInAs }, input);
          await store.records.apply(book.takeChanges());
          return output;
        });
    }
  }

  private async admit(
    store: Store,
    id: number | undefined,
    permission: Permission,
  ): Promise<Profile | undefined> {
    const profile =
      this.known && this.known.id === id ? this.known : await store.records.find('profiles', id);
    this.known = profile;
    const actor = profile?.active ? profile : undefined;
    demand(may(actor?.role, permission), 'notAllowed');
    return actor;
  }

  private become(profileId: number | undefined): void {
    this.signedInId = profileId;
    for (const listener of this.listeners) listener();
  }
}

async function loadRelated(store: Store, book: Book, scope: Scope): Promise<void> {
  const around = await store.related.of(scope, RELATED_COLLECTIONS);
  for (const collection of RELATED_COLLECTIONS) book.load(collection, around[collection]);
}
