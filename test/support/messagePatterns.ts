import { readFileSync } from 'node:fs';
import { formatter } from '@lingui/format-po';

const CATALOG_PATH = 'src/text/catalogs/de.po';

const germanEntries = Object.values(
  formatter().parse(readFileSync(CATALOG_PATH, 'utf8'), {
    locale: 'de',
    sourceLocale: 'en',
    filename: CATALOG_PATH,
  }),
);

const escapeRegExp = (text: string) => text.replace(/[.*+?^$()|[\]\\]/g, '\\$&');

function createPatternSource(message: string, values: Record<string, string> = {}): string {
  const entry = germanEntries.find((candidate) => candidate.message === message);
  if (!entry) throw new Error(`${CATALOG_PATH} has no msgid "${message}"`);
  return [message, entry.translation]
    .map(escapeRegExp)
    .join('|')
    .replace(/{(\w+)}/g, (_match, name: string) =>
      values[name] ? escapeRegExp(values[name]) : '.+',
    );
}

/** Matches the msgid `message` in English or German. A placeholder not in `values` matches any text. */
export function matchMessage(message: string, values?: Record<string, string>): RegExp {
  return new RegExp(`^(${createPatternSource(message, values)})$`);
}

/** Matches the accessible name of a `ListRow` that has the title `message` and any subtitle. */
export function matchRowTitle(message: string): RegExp {
  return new RegExp(`^(${createPatternSource(message)}), `);
}
