/** Checks the iOS and Android bundles that `expo export --source-maps` wrote to mobile/dist. */
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = path.resolve(__dirname, '../mobile/dist/_expo/static/js');
const MAX_BUNDLE_BYTES = 7_500_000;
const DEVELOPMENT_SOURCE = /^\/(dev|e2e|mobile\/test)\/|\/node_modules\/react-native-web\//;

function checkBundle(platform: string): string[] {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!fileName) return [`${platform}: no Hermes bundle in ${directory}`];

  const bundlePath = path.join(directory, fileName);
  const { size } = statSync(bundlePath);
  console.log(`${platform}: ${size} bytes`);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  return [
    ...(size > MAX_BUNDLE_BYTES ? [`${platform}: larger than ${MAX_BUNDLE_BYTES} bytes`] : []),
    ...sources
      .filter((source) => DEVELOPMENT_SOURCE.test(source))
      .map((source) => `${platform}: contains ${source}`),
  ];
}

const problems = ['ios', 'android'].flatMap(checkBundle);
if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
}
