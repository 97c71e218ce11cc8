import { BaseSequencer } from 'vitest/node';
import type { Reporter, TestModule, TestSpecification } from 'vitest/node';

/** Vitest learns durations from the last run, and a fresh clone has had none. */
const LONGEST = /\/(faults|overload|endpoints|webhooks|accessibility|proof)\.test\.ts$/;

/** A worker serves one project, so each project's files stay together. */
const PROJECTS = ['isolated', 'node', 'acceptance'];

const REPORTED = 10;

/** Starts the longest files first, so that none of them is left to run alone at the end. */
export class LongestFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]) {
    const project = (file: TestSpecification) => PROJECTS.indexOf(file.project.name);
    const isLong = (file: TestSpecification) => Number(LONGEST.test(file.moduleId));
    return (await super.sort(files)).sort(
      (a, b) => project(a) - project(b) || isLong(b) - isLong(a),
    );
  }
}

/** Ends a run of many files with a list of the slowest. */
export class SlowestFiles implements Reporter {
  onTestRunEnd(files: readonly TestModule[]) {
    if (files.length <= REPORTED) return;
    const seconds = (file: TestModule) => file.diagnostic().duration / 1000;
    console.log('The slowest files:');
    for (const file of files.toSorted((a, b) => seconds(b) - seconds(a)).slice(0, REPORTED)) {
      console.log(`${seconds(file).toFixed().padStart(6)} s  ${file.relativeModuleId}`);
    }
  }
}
