/** Fails unless the exported iOS and Android bundles hold only app source and its libraries. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const APP_SOURCE_PATTERN = /^\/?(src\/|App\.tsx$|index\.ts$)/;
const TOOLING_SOURCE_PATTERN = /^\/?(dev|test|e2e|bench|scripts)\//;

function listBundleSources(platform: string): string[] {
  const directory = path.join('dist/_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName): string[] =>
        JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}

for (const platform of ['ios', 'android']) {
  const sources = listBundleSources(platform);
  const appSourceCount = sources.filter((source) => APP_SOURCE_PATTERN.test(source)).length;
  const toolingSources = sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source));
  if (appSourceCount === 0) throw new Error(`The ${platform} source map lists no app source`);
  if (toolingSources.length > 0)
    throw new Error(`The ${platform} bundle includes ${toolingSources.join(', ')}`);
  console.log(`${platform}: ${appSourceCount} app modules, none from dev/ or test/`);
}
