import { test as base, expect } from '@playwright/test';
import { createDevServices } from '../../../dev/functions/devServices';
import { DistrictBuilder } from '../../../dev/sample/districtBuilder';
import { devicesCollection } from '../../../domain/push/device';
import { ports } from '../../support/ports';
import { AppDriver } from './appDriver';
import { PushLog } from './pushLog';

export { expect };
export const services = createDevServices(ports);
export const { db } = services;

function defineAccountFixture(overrides) {
  return async ({ district, school }, provide) =>
    provide(await district.addAccount(school, overrides));
}

/** Each story has a district of its own, with only the people that it names. */
export const test = base.extend({
  district: async ({}, provide) => provide(await DistrictBuilder.create(db)),
  school: async ({ district }, provide) => provide(await district.addSchool()),
  teacher: defineAccountFixture({ display_name: 'Maya Torres', room: 'Room 12' }),
  colleague: defineAccountFixture({ display_name: 'Ben Okafor', room: 'Room 14' }),
  nurse: defineAccountFixture({ display_name: 'Rosa Lindqvist', is_responder: true }),
  principal: defineAccountFixture({ display_name: 'Dana Whitfield', role: 'school_admin' }),
  director: defineAccountFixture({
    display_name: 'Victor Adeyemi',
    role: 'district_admin',
    school_id: null,
  }),

  pushes: [
    async ({ district }, provide, testInfo) => {
      const pushLog = new PushLog(district);
      await provide(pushLog);
      if (testInfo.status === 'passed') await pushLog.assertNothingUnexpected();
    },
    { auto: true },
  ],

  /** Opens the app signed out. `contextOptions` can set the viewport or the colour scheme. */
  launchApp: async ({ browser }, provide, testInfo) => {
    const apps: AppDriver[] = [];
    await provide(async (contextOptions = {}) => {
      const app = await AppDriver.create(await browser.newContext(contextOptions));
      apps.push(app);
      return app;
    });
    for (const [index, { page, context }] of apps.entries()) {
      if (testInfo.status !== 'passed' && !page.isClosed()) {
        await page.screenshot({ path: testInfo.outputPath(`app-${index}.png`) });
      }
      await context.close();
    }
    expect(
      apps.flatMap((app) => app.pageErrors),
      'uncaught errors',
    ).toEqual([]);
  },

  /** Opens the app as `account` and waits until it can receive pushes. */
  openApp: async ({ launchApp }, provide) => {
    await provide(async (account, contextOptions = {}) => {
      const app = await launchApp(contextOptions);
      await app.signIn(account.email);
      await expect
        .poll(() => db.find(devicesCollection, { account_id: account.id }))
        .not.toHaveLength(0);
      return app;
    });
  },
});
