// Renders every icon in assets/ from assets/icon.svg: npm run icons
import { readFileSync } from "node:fs";

import { chromium } from "@playwright/test";

import { chromiumOptions } from "./chromium";

const BARE = "#ground { display: none }";
// Android may mask an adaptive icon down to a circle of 66/108 of its side.
const ADAPTIVE = `${BARE} #ridge { transform: scale(0.66); transform-origin: center }`;
const ICONS = [
  { name: "icon", size: 1024, css: "" },
  { name: "adaptive-icon", size: 1024, css: ADAPTIVE },
  { name: "favicon", size: 64, css: "" },
];

async function main(): Promise<void> {
  const svg = readFileSync("assets/icon.svg", "utf8");
  const browser = await chromium.launch(chromiumOptions());
  for (const { name, size, css } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${svg}`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void main();
