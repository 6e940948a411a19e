import { sortBy } from 'es-toolkit';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

/** Files that would run on alone if they began with the rest of their project. */
const LONGEST = /\/(contract\.both|bad-input)\.spec\.ts$/;

/** Those that wait for other programs come first, beside Jest. Short files fill the end. */
const PROJECTS = [
  'faults',
  'browser',
  'scripts',
  'api-embedded',
  'api-postgres',
  'packages',
  'api-unit',
];

/** A project's files stay together, since a worker keeps its modules only within one project. */
export class SlowestFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]): Promise<TestSpecification[]> {
    return sortBy(await super.sort(files), [
      ({ moduleId, project }) => (LONGEST.test(moduleId) ? -1 : PROJECTS.indexOf(project.name)),
    ]);
  }
}
