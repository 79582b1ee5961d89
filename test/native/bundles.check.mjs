import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

import { runExpo } from './runExpo.mjs';

const MAX_BUNDLE_BYTES = 6_000_000;
const NON_PRODUCTION_PATH = /^\/(dev|test|e2e|src\/.*__tests__)\//;
const PROMISE_POLYFILL_IMPORT = /(from|import|require\()\s*['"]promise(\/[^'"]*)?['"]/;

describe('production bundles', () => {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'bydusk-export-'));
  const readJson = (file) => JSON.parse(fs.readFileSync(path.resolve(outputDirectory, file)));
  const getBundlePath = (platform) =>
    path.join(outputDirectory, readJson('metadata.json').fileMetadata[platform].bundle);

  before(() =>
    runExpo('export', '--source-maps', '--max-workers=2', '--output-dir', outputDirectory),
  );
  after(() => fs.rmSync(outputDirectory, { recursive: true }));

  for (const platform of ['ios', 'android']) {
    it(`${platform}: contains no development or test module`, () => {
      const { sources } = readJson(`${getBundlePath(platform)}.map`);
      assert.ok(sources.includes('/index.tsx'), 'sources must be relative to the project root');
      assert.deepEqual(
        sources.filter((source) => NON_PRODUCTION_PATH.test(source)),
        [],
      );
    });

    // Crashlytics uploads the unredacted message of an unhandled rejection of the `promise` package.
    // React Native installs that package as the global Promise only on an engine other than Hermes.
    it(`${platform}: creates no promise that Crashlytics tracks`, () => {
      const { sources, sourcesContent } = readJson(`${getBundlePath(platform)}.map`);
      const importers = sources.filter((_source, index) =>
        PROMISE_POLYFILL_IMPORT.test(sourcesContent[index]),
      );
      assert.deepEqual(importers.sort(), [
        '/node_modules/@react-native-firebase/crashlytics/dist/module/handlers.js',
        '/node_modules/react-native/Libraries/Promise.js',
      ]);
    });

    // NativeWind bundles an empty stylesheet, without an error, if it misses the Tailwind config.
    it(`${platform}: contains the compiled stylesheet`, () => {
      assert.ok(fs.readFileSync(getBundlePath(platform)).includes('--surface'));
    });

    it(`${platform}: is under 6 MB of Hermes bytecode`, (context) => {
      const { size } = fs.statSync(getBundlePath(platform));
      context.diagnostic(`${size} bytes`);
      assert.equal(path.extname(getBundlePath(platform)), '.hbc');
      assert.ok(size < MAX_BUNDLE_BYTES, `size must be under ${MAX_BUNDLE_BYTES}, got ${size}`);
    });
  }
});
