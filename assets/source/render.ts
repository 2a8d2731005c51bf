// Draws the PNG files in assets/ from the SVG files here: `pnpm tsx assets/source/render.ts`.
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { chromium } from "@playwright/test";
import { CHROMIUM_FLAGS, ensureChromium } from "../../e2e/harness/chromium";

// A launcher shows the middle two thirds of an adaptive icon, and the other sizes match that.
const CROPPED = "svg { scale: 1.5 }";
const ROUND = "svg { clip-path: circle(33.3%); scale: 1.5 }";
const NO_GROUND = "#ground { display: none }";
const SILHOUETTE = `#ground, #back { display: none } #paper { fill: none; stroke: #000; stroke-width: 3 }
  #fold, #ink { fill: #000 }`;

const PICTURES = [
  { name: "icon", width: 1024, css: CROPPED },
  { name: "icon-foreground", width: 432, css: NO_GROUND },
  { name: "icon-monochrome", width: 432, css: SILHOUETTE },
  { name: "splash", width: 480, css: ROUND },
  { name: "favicon", width: 48, css: ROUND },
  { name: "widget-preview", source: "widget-preview", width: 600, height: 300, css: "" },
];

async function render(): Promise<void> {
  const browser = await chromium.launch({ executablePath: ensureChromium(), args: CHROMIUM_FLAGS });
  for (const { name, source = "icon", width, height = width, css } of PICTURES) {
    const svg = readFileSync(join(__dirname, `${source}.svg`), "utf8");
    const page = await browser.newPage({ viewport: { width, height } });
    await page.setContent(`<style>svg { position: fixed; inset: 0 } ${css}</style>${svg}`);
    await page.screenshot({ path: join(__dirname, `../${name}.png`), omitBackground: true });
  }
  await browser.close();
}

void render();
