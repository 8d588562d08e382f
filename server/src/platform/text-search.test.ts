import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { useServer } from '../../test/harness.ts';
import { matchesSearch, searchVector } from './text-search.ts';

const server = useServer();

test.each([
  ['São Paulo', 'sao paulo', true],
  ['Straße in Łódź', 'STRASSE lodz', true],
  ['Søren Ærø, İstanbul', 'soren aero istanbul', true],
  ["O'Brien", 'obrien', true],
  ['OBrien', 'o’brien', true],
  ['Sci-fi short', 'sci fi', true],
  ['Hawaiʻi', 'hawaii', true],
  ['Photographer', 'photo', true],
  ['Photographer', 'graph', false],
  ['Set design', "set & !design:* | ('", true],
  ['Set design', '%', false],
  ['Set design', 'set lighting', false],
  ['東京の写真家を募集', '写真', true],
  ['東京の写真家を募集', '写家', false],
  ['ช่างภาพมืออาชีพ', 'ภาพ', true],
  ['ΟΔΌΣ', 'οδος', true],
  ['#setdesign ＣＧ', '#SetDesign cg', true],
])('%s searched as %s: %s', async (stored, typed, expected) => {
  const { rows } = await sql`select ${matchesSearch('search', typed)} as matched
    from (select ${searchVector(stored)}::tsvector as search) stored`.execute(server.ctx.db);
  expect(rows).toEqual([{ matched: expected }]);
});
