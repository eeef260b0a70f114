import { readFileSync } from 'node:fs';

const { entries } = JSON.parse(readFileSync('src/shared/storage/formatOne.fixture.json', 'utf8'));

/** The entries of the stored fixture's 'route-1' or 'ride-1', under another id and with other summary fields. */
export function copyOf(originalId, id, fields) {
  return Object.entries(entries)
    .filter(([key]) => key.includes(`/${originalId}`))
    .map(([key, value]) => {
      const entry = key.includes('/index/') && JSON.parse(value);
      const copy = entry && JSON.stringify({ ...entry, summary: { ...entry.summary, ...fields, id } });
      return [key.replace(originalId, id), copy || value];
    });
}
