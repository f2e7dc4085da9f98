import {readSheet} from 'read-excel-file/node';
import {captureSharedFile} from '../support/downloads';
import {pressButton} from '../support/actions';
import {expect, test} from '../support/fixtures';
import {createBooking, saveCompany} from '../support/records';
import {createRoute, openRoute} from '../support/routeRecords';

test('acceptance check 11: Export to Excel shares one row per stop in sequence', async ({
  api,
  app,
  page,
}) => {
  await saveCompany(api);
  const lastBooking = await createBooking(api, {customerName: '王芳', windowStart: '14:00'});
  const firstBooking = await createBooking(api, {customerName: "Kate O'Brien"});
  const secondBooking = await createBooking(api, {
    customerName: 'Linh Nguyễn',
    windowStart: '13:00',
  });
  await createRoute(api, [firstBooking, secondBooking, lastBooking]);
  await app.signIn();
  await openRoute(page);

  await pressButton(page, 'Export');
  const file = await captureSharedFile(page, /^Excel/);

  expect(file.name).toBe('run-sheet-2027-01-12.xlsx');
  expect((await readSheet(file.content)).map(row => row.slice(0, 4))).toEqual([
    ['Stop', 'Type', 'Reference', 'Customer'],
    [1, 'Drop-off', firstBooking.ref, "Kate O'Brien"],
    [2, 'Drop-off', secondBooking.ref, 'Linh Nguyễn'],
    [3, 'Drop-off', lastBooking.ref, '王芳'],
  ]);
});
