/** Fails if the catalogs lag behind the source or lack a translation, and compiles them otherwise. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const CATALOG_DIRECTORY = 'src/text/catalogs';

function readCatalogs(): string {
  return readdirSync(CATALOG_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.po'))
    .map((fileName) => readFileSync(path.join(CATALOG_DIRECTORY, fileName), 'utf8'))
    .join();
}

const committedText = readCatalogs();
execFileSync('lingui', ['extract', '--clean'], { stdio: 'inherit' });
if (readCatalogs() !== committedText)
  throw new Error(`${CATALOG_DIRECTORY} was out of date and has been updated; commit it`);
execFileSync('lingui', ['compile', '--typescript', '--strict'], { stdio: 'inherit' });
