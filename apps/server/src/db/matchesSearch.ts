import { sql, type RawBuilder } from 'kysely';

/**
 * Whether a `search_form` column holds every word of a search. On a large table, run it as the
 * owner: under a row-level policy, PostgreSQL will not use an index for it.
 */
export function matchesSearch(column: string, search: string | undefined): RawBuilder<boolean> {
  if (!search) return sql`true`;

  const matches = search
    .split(' ')
    .map((word) => sql`holds_word(${sql.ref(column)}, search_form(${word}))`);
  return sql`${sql.join(matches, sql` and `)}`;
}
