import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { range } from 'es-toolkit';
import { describe, expect, it, onTestFinished } from 'vitest';

import { readImportFile } from '../../src/modules/listingImport/importFile.js';
import { runCommand } from '../support/commands.js';
import { buildCsv, listImportedRows } from '../support/listingImport.js';

async function writeTemporaryFile(content) {
  const directory = await mkdtemp(path.join(tmpdir(), 'deskari-import-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, 'listings.csv');
  await writeFile(filePath, content);
  return filePath;
}

describe('the import:listings command', () => {
  it('imports the template', async () => {
    await runCommand('importListings', ['docs/listing-template.csv']);

    expect(await listImportedRows()).toMatchObject([
      { name: 'Banyan Works', label: 'Day pass', priceInr: 499 },
      { name: 'Banyan Works', label: 'Dedicated desk', priceInr: 8500 },
      { name: 'Harbour Cabins', label: '4-seat cabin', priceInr: 48_000 },
      { name: 'Harbour Cabins', label: '10-seat cabin', priceInr: 115_000 },
    ]);
  });

  it.each([
    ['the command', ['--dry-run'], {}],
    ['npm', [], { npm_config_dry_run: 'true' }],
  ])('saves nothing when %s receives --dry-run', async (_receiver, options, environment) => {
    await runCommand('importListings', ['docs/listing-template.csv', ...options], environment);

    expect(await listImportedRows()).toEqual([]);
  });

  it('exits with status 1 for a file with an error', async () => {
    const filePath = await writeTemporaryFile(buildCsv([{ label: '' }]));

    await expect(runCommand('importListings', [filePath])).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('Row 2, column O: label is required'),
    });
  });

  it('prints a long error list to its end', async () => {
    const filePath = await writeTemporaryFile(buildCsv(range(10_000).map(() => ({ seats: 'many' }))));

    const { stderr } = await runCommand('importListings', [filePath]).catch((error) => error);

    expect(stderr.trimEnd().split('\n').at(-1)).toBe('Nothing was imported. Errors: 10000.');
  });

  it.each([
    [[], 'Usage: npm run import:listings'],
    [['first.csv', 'second.csv'], 'Usage: npm run import:listings'],
    [['docs/listing-template.csv', '--dryrun'], "Unknown option '--dryrun'"],
    [['missing.csv'], 'no such file or directory'],
  ])('refuses the arguments %j', async (commandArguments, expectedMessage) => {
    await expect(runCommand('importListings', commandArguments)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(expectedMessage),
    });
  });
});

describe('readImportFile', () => {
  it('removes a byte order mark', async () => {
    expect(await readImportFile(await writeTemporaryFile('\ufeffsep=;'))).toBe('sep=;');
  });

  it.each(['latin1', 'utf16le'])('explains how to save a %s file as UTF-8', async (encoding) => {
    const filePath = await writeTemporaryFile(Buffer.from(buildCsv([{ name: 'Café' }]), encoding));

    await expect(readImportFile(filePath)).rejects.toThrow('In Excel, choose File > Save As > CSV UTF-8');
  });

  it('refuses a file over 20 MB', async () => {
    const filePath = await writeTemporaryFile(Buffer.alloc(20 * 1024 * 1024 + 1));

    await expect(readImportFile(filePath)).rejects.toThrow('larger than the limit of 20 MB');
  });
});
