import { test as base, expect } from "@playwright/test";

import { serveBuild } from "@/scripts/web-build";

import { browserUser } from "./browser-user";

export { expect };

export const test = base.extend({
  site: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const site = await serveBuild();
      await provide(site);
      site.close();
    },
    { scope: "worker" },
  ],

  /** Every test also fails on a console warning or error, or a request to another origin. */
  async user({ page, site, context }, provide) {
    const faults = [];
    context.on("weberror", (error) => faults.push(error.error().message));
    context.on(
      "console",
      (message) => ["warning", "error"].includes(message.type()) && faults.push(message.text()),
    );
    context.on("request", (request) => {
      const url = request.url();
      if (!url.startsWith(site.origin) && !/^(data|blob):/.test(url)) faults.push(url);
    });
    await provide(browserUser(page, site));
    expect(faults).toEqual([]);
  },
});
