import fc from 'fast-check';

import { parseDirectoryListing } from './flashair-listing';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 300 };

function parseLines(lines: string[], directoryPath = '/DCIM') {
  return parseDirectoryListing(['WLANSD_FILELIST', ...lines, ''].join('\r\n'), directoryPath);
}

test("parses the example of the card's reference", () => {
  expect(
    parseLines(['/DCIM,100__TSB,0,16,9944,129', '/DCIM,0126_1.jpg,70408,32,17071,28040']),
  ).toEqual({
    directoryPaths: ['/DCIM/100__TSB'],
    files: [{ name: 'DCIM/0126_1.jpg', sizeBytes: 70408, timestamp: '2013-05-15T13:44:16' }],
    unreadableEntryCount: 0,
  });
});

test('parses the root, whose directory field is empty', () => {
  expect(parseLines([',A.WAV,9,32,17071,28040'], '').files).toMatchObject([{ name: 'A.WAV' }]);
});

test.each([
  ['a hidden file', 34],
  ['a system file', 36],
  ['a volume label', 8],
  ['a hidden directory', 18],
])('omits %s', (_description, attributes) => {
  expect(parseLines([`/DCIM,A.WAV,9,${attributes},17071,28040`])).toMatchObject({
    files: [],
    directoryPaths: [],
  });
});

test('omits the entries for the directory itself and its parent', () => {
  expect(parseLines(['/DCIM,.,0,16,0,0', '/DCIM,..,0,16,0,0']).directoryPaths).toEqual([]);
});

test.each([
  ['an unset date', '0,0'],
  ['30 February', '16990,0'],
  ['hour 31', '17071,63488'],
])('gives no timestamp for %s', (_description, fields) => {
  expect(parseLines([`/DCIM,A.WAV,9,32,${fields}`]).files).toMatchObject([{ timestamp: null }]);
});

test('recovers any name, whatever commas and digits it and its directory contain', () => {
  const nameArbitrary = fc.stringMatching(/^[a-cé0-9, ][a-cé0-9,. ]{0,20}$/);
  fc.assert(
    fc.property(nameArbitrary, nameArbitrary, fc.nat(), (directoryName, name, sizeBytes) => {
      const { files } = parseLines(
        [`/${directoryName},${name},${sizeBytes},32,0,0`],
        `/${directoryName}`,
      );
      expect(files).toMatchObject([{ name: `${directoryName}/${name}`, sizeBytes }]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('counts any malformed line and keeps the next entry', () => {
  fc.assert(
    fc.property(fc.string({ minLength: 1 }), (line) => {
      expect(parseLines([line, '/DCIM,A.WAV,9,32,0,0'])).toMatchObject({
        files: [{ name: 'DCIM/A.WAV' }],
        unreadableEntryCount: 1,
      });
    }),
    PROPERTY_OPTIONS,
  );
});
