import {kebabCase} from 'es-toolkit';
import {confirmPickerValue, openDrawerEntry, pressButton} from '../support/actions';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';

const REPORT_TITLES = [
  'Daily report',
  'Booking summary',
  'COD summary',
  'Capacity utilisation',
  'Delivery time',
  'Failed by reason',
  'Failed by driver',
  'Customer feedback',
  'Driver summary',
  'Staff report',
];

test.beforeEach(async ({app, page}) => {
  await app.signIn();
  await openDrawerEntry(page, 'Reports');
});

test('every report', async ({page}) => {
  await captureScreen(page, 'reports');
  for (const title of REPORT_TITLES) {
    await pressButton(page, new RegExp(`^${title}`));
    await captureScreen(page, `report-${kebabCase(title)}`);
    await pressButton(page, 'Back');
  }
});

test('report ranges', async ({page}) => {
  await pressButton(page, /^COD summary/);
  for (const name of ['Today', '30 days']) {
    await page.getByRole('radio', {name}).click();
    await captureScreen(page, `report-range-${kebabCase(name)}`);
  }

  for (const [name, field, date] of [
    ['year', /^From/, '2026-01-12'],
    ['empty', /^To,/, '2026-02-01'],
  ] as const) {
    await page.getByRole('radio', {name: 'Custom'}).click();
    await pressButton(page, field);
    await confirmPickerValue(page, date);
    await captureScreen(page, 'report-range-sheet');
    await pressButton(page, 'Show report');
    await expect(page.getByText('Show report')).toHaveCount(0);
    await captureScreen(page, `report-range-${name}`);
  }
});
