import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap((folder) => ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)))
  .find(existsSync);

/** With neither CHROMIUM_PATH nor a Chromium on PATH, Playwright uses the one that it has installed. */
export const LAUNCH = { executablePath: process.env.CHROMIUM_PATH ?? onPath };

export const PHONE = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2, hasTouch: true, isMobile: true };
