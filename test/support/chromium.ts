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

function findChromium() {
  const path = process.env.CHROMIUM_PATH || findProgram(...NAMES);
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return path;
}

export const launchChromium = (args: string[] = []) =>
  chromium.launch({ executablePath: findChromium(), args: [...QUIET, ...args] });
