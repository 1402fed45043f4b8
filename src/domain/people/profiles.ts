import type { Book } from '../book';
import { SCHEMA_VERSION, type Language, type Profile, type Role, type Station } from '../records';
import { demand } from '../refusal';
import { requiredText, uniqueName } from '../text';

export const STATION_DEFAULTS: Pick<Station, 'expenseCategories' | 'defaultReorderLevel'> = {
  expenseCategories: ['Electricity', 'Fuel', 'Salaries', 'Water', 'Supplies', 'Maintenance', 'Rent', 'Other'],
  defaultReorderLevel: 100,
};

/** The station and its first profile, the owner's. */
export function foundStation(book: Book, id: string, name: string): Profile {
  const fixed = { currency: 'PHP', createdAt: book.stamp.at, schemaVersion: SCHEMA_VERSION } as const;
  book.put('stations', { id, name: requiredText(name), ...fixed, ...STATION_DEFAULTS });
  return book.add('profiles', { name: 'Owner', role: 'owner', active: true });
}

export interface ProfileForm {
  id?: number;
  name: string;
  role: Role;
  active?: boolean;
  /** Left out, it stays as it is. */
  language?: Language;
}

/** Needs every profile, and the runs that are not remitted, in the book. */
export function saveProfile(book: Book, form: ProfileForm): Profile {
  const name = uniqueName(form.name, book.where('profiles'), form.id);
  const fields = {
    name,
    role: form.role,
    active: form.active ?? true,
    ...(form.language && { language: form.language }),
  };
  const saved =
    form.id === undefined ? book.add('profiles', fields) : book.update('profiles', form.id, fields);
  demand(
    book.where('profiles', (profile) => profile.active && profile.role === 'owner').length > 0,
    'lastOwner',
  );
  const driving =
    book.where('runs', (run) => run.driverId === saved.id && run.status !== 'remitted').length > 0;
  demand(!driving || (saved.active && saved.role !== 'staff'), 'driverHasRuns', { name });
  return saved;
}
