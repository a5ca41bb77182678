import { describe, expect, it } from 'vitest';

import { buildCsv, importCsv, listImportedRows } from '../support/listingImport.js';

const csvText = buildCsv();
const invalidCsvText = buildCsv([{ seats: 'many' }]);

describe('file layout', () => {
  it.each([
    ['CRLF line endings', csvText.replaceAll('\n', '\r\n')],
    ['CR line endings', csvText.replaceAll('\n', '\r')],
    ['semicolons', buildCsv([{}], ';')],
    ['vertical bars', buildCsv([{}], '|')],
    ['tabs around a blank cell', buildCsv([{ amenities: '' }], '\t')],
    ['a sep= line', `sep=;\r\n${buildCsv([{}], ';')}`],
    ['title rows', `Rate card, January\nOperator,Banyan\n\n,,,\n${csvText}`],
    ['empty rows', csvText.replaceAll('\n', '\n,,,\n\n')],
    ['empty columns on both sides', csvText.replace(/^.+$/gm, ',$&,,')],
    ['headings in another case or spacing', csvText.replace('listingCode', ' LISTING_CODE ')],
    ['alternative headings', csvText.replace('addressLine', 'Address').replace('priceInr', 'Price (₹)')],
    ['a repeated header', csvText + csvText],
    ['a totals row', `${csvText}Total,,,,,,,,,120,,,,,,1,8500,\n`],
    ['a totals row labelled beside its sums', `${csvText},,,,,,,,,,,,,,Grand total:,1,8500,\n`],
    ['a row of only symbols', csvText.replace('\n', '\n,,,,,,,°,°,-,,,,,,-,₹,\n')],
    ['a code fence', ['```csv', csvText, '```'].join('\n')],
    ['"Total" as the first cell of a listing', `Notes,${csvText.replace('\n', '\nTotal,')}`],
    ['a column of notes', buildCsv([{ Notes: 'Call first' }])],
    ['a space before a quoted cell', csvText.replace(',"41', ', "41')],
  ])('reads a file with %s', async (_description, text) => {
    await importCsv(text);

    expect(await listImportedRows()).toMatchObject([
      { listingCode: 'BLR-01', addressLine: '41, 12th Main Road', priceInr: 8500 },
    ]);
  });

  it.each([
    ['counts empty rows', `Rate card\n\n,,\n${invalidCsvText}`, 'Row 5, column P'],
    ['skips a sep= line', `sep=,\n${invalidCsvText}`, 'Row 2, column P'],
    [
      'counts a multi-line cell once',
      buildCsv([{ hours: 'Open\nall day' }, { seats: 'many' }]),
      'Row 3, column P',
    ],
    ['continues past column Z', invalidCsvText.replace(/^.+$/gm, `${','.repeat(11)}$&`), 'Row 2, column AA'],
  ])("%s in an error's position", async (_description, text, expectedPosition) => {
    await expect(importCsv(text)).rejects.toThrow(`${expectedPosition}: seats "many"`);
  });

  it.each([
    ['no content', '', 'Row 1: the file is empty'],
    ['no header', 'operator@example.com,BLR-01\n', 'Row 1: the header row is missing'],
    [
      'no column for a required value',
      csvText.replace(',name,', ',Notes,'),
      'Row 2: name is required for a new listing, but the file has no name column',
    ],
    ['no key column', 'operator,name\n', 'Row 1: the listingCode column is missing'],
    [
      'a misspelt heading',
      csvText.replace('priceInr', 'Prize'),
      'Row 1, column Q: "Prize" is not a known column',
    ],
    [
      'a repeated column',
      buildCsv([{ Price: '9000' }]),
      'Row 1, column S: "Price" is a second priceInr column',
    ],
    ['an unquoted comma', csvText.replace('8500', '8,500'), 'Row 2, column S: "No" has no column heading'],
    ['an unclosed quote', `${csvText}\n"Banyan`, 'Row 4: a quotation mark (") is not closed'],
  ])('refuses a file with %s', async (_description, text, expectedMessage) => {
    await expect(importCsv(text)).rejects.toThrow(expectedMessage);
  });
});
