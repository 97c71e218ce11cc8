import { chromium } from 'playwright-core';
import { findProgram } from './programs';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const QUIET = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

const FEWER_PROCESSES = [
  '--disable-software-rasterizer',
  '--in-process-gpu',
  '--enable-features=NetworkServiceInProcess2',
];

function findChromium() {
  const path = process.env.CHROMIUM_PATH || findProgram(...NAMES);
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return path;
}

export const launchChromium = (args: string[] = []) =>
  chromium.launch({ executablePath: findChromium(), args: [...QUIET, ...args] });

/** Prefers the headless shell, which is the same engine without a browser's windows around it. */
export function launchLightChromium() {
  const shell = findProgram('chromium-headless-shell', 'chrome-headless-shell');
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH || shell || findChromium(),
    args: [...QUIET, ...FEWER_PROCESSES],
  });
}
