import { Command } from 'commander';
import { examine } from '../doctor/doctor';
import { readSettings } from '../settings';

const LABELS = { ok: 'ok', warning: 'warning', fault: 'FAULT' };

const row = (label: string, topic: string, text: string): string =>
  label.padEnd(9) + topic.padEnd(20) + text;

export const doctorCommand = new Command('doctor')
  .description('check the set-up and say how to mend it, changing nothing')
  .action(async () => {
    const report = await examine(readSettings(process.env), () => new Date());
    for (const [topic, findings] of Object.entries(report)) {
      for (const { verdict, text, remedy } of findings) {
        console.log(row(LABELS[verdict], topic, text));
        if (remedy) console.log(row('', '', `→ ${remedy}`));
        if (verdict === 'fault') process.exitCode = 1;
      }
    }
  });
