/** `npm run check:bundles`: exports both platforms and checks each bundle's sources and size. */
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './runExpo';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BYTECODE_BYTES = 6_500_000;
/** A source map names each file by its path from the project root. */
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|scripts|src\/testing|(app|src)\/.*__tests__)\//;

function readJson(filePath: string) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

runExpo('.', ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY]);

const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
for (const platform of ['android', 'ios']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const sources: string[] = readJson(`${bundlePath}.map`).sources;
  const sizeBytes = statSync(bundlePath).size;
  console.log(`${platform}: ${sizeBytes} bytes of Hermes bytecode from ${sources.length} files.`);

  assert(sources.includes('/src/registerApp.tsx'), `${bundlePath}.map has unexpected paths.`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
    `The ${platform} bundle contains development or test code.`,
  );
  assert(
    sizeBytes <= MAX_BYTECODE_BYTES,
    `The ${platform} bundle exceeds ${MAX_BYTECODE_BYTES} bytes.`,
  );
}
