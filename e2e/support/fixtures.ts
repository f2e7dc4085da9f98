import {test as base, expect} from '@playwright/test';
import {START_TIME} from '../../server/dev/e2e-host/startTime';
import {TEST_LOGINS, TEST_PASSWORD} from '../../server/dev/testLogins';
import {createApiClient, type ApiClient} from './apiClient';
import {HOST_URL, requestJson} from './host';

export interface TestOptions {
  /**
   * `empty` has the demo map's addresses and one administrator. `demo` is the seeded company.
   * `small` and `large` are the benchmark's workloads.
   */
  dataSet: 'empty' | 'demo' | 'small' | 'large';
}

interface Fixtures {
  server: {url: string; setTime(instant: string): Promise<void>};
  /** Signed in as the administrator. */
  api: ApiClient;
  app: {open(): Promise<void>; signIn(email?: string, password?: string): Promise<void>};
}

export const test = base.extend<TestOptions & Fixtures>({
  dataSet: ['empty', {option: true}],

  async server({dataSet, context}, provide) {
    const {id, url} = await requestJson<{id: string; url: string}>(
      'POST',
      `${HOST_URL}/servers?dataSet=${dataSet}`,
    );
    await context.clock.setSystemTime(START_TIME);
    await provide({
      url,
      async setTime(instant) {
        await requestJson(
          'PUT',
          `${HOST_URL}/servers/${id}/time?now=${encodeURIComponent(instant)}`,
        );
        await context.clock.setSystemTime(instant);
      },
    });
    await requestJson('DELETE', `${HOST_URL}/servers/${id}`);
  },

  async api({server}, provide) {
    await provide(await createApiClient(server.url, TEST_LOGINS.admin.email));
  },

  async app({page, server}, provide) {
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));

    async function openApp() {
      await page.goto(`/?api=${server.url}`);
    }

    await provide({
      open: openApp,
      async signIn(email = TEST_LOGINS.admin.email, password = TEST_PASSWORD) {
        await openApp();
        await page.getByLabel('Email').fill(email);
        await page.getByLabel('Password', {exact: true}).fill(password);
        await page.getByRole('button', {name: 'Sign in', exact: true}).click();
        await expect(page.getByRole('heading', {name: 'Dispatch'})).toBeVisible();
      },
    });
    expect(pageErrors).toEqual([]);
  },
});

export {expect};
