// Builds the iOS and Android production bundles and fails if either contains dev or test code.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|e2e|benchmarks)\//;

function buildBundles(): void {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeOptions = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  execFileSync('expo', ['export', '--source-maps', ...platformOptions, ...bytecodeOptions], {
    env: { ...process.env, API_URL: 'https://api.example.com' },
    stdio: 'inherit',
  });
}

/** Returns the path of each bundled module, such as "/src/app/App.tsx". */
function listBundledSources(platform: string): string[] {
  const bundleDirectory = path.join('dist/_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName): string[] => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources,
    );
}

buildBundles();

for (const platform of PLATFORMS) {
  const sources = listBundledSources(platform);
  if (!sources.includes('/index.ts')) {
    throw new Error(`The ${platform} source map does not list /index.ts`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
