// What the npm scripts call. It needs no packages, so it works on a fresh clone.
import { filesUnder, inRoot, installPackages, runNode } from './project.js';

const [verb, ...args] = process.argv.slice(2);

function runTests() {
  const testsIn = folder =>
    filesUnder(inRoot(folder)).filter(file => file.endsWith('.test.js'));
  const nodeTest = ['--test', '--test-reporter=spec'];
  runNode([inRoot('node_modules/jest/bin/jest.js')]);
  runNode([...nodeTest, ...testsIn('__tests__')]);
  // The map is drawn in software here, so one browser already fills two cores.
  runNode([...nodeTest, '--test-concurrency=1', ...testsIn('e2e')]);
}

installPackages();
if (['start', 'serve', 'test', 'bench'].includes(verb)) {
  runNode([inRoot('scripts/build-web.js')]);
}

if (verb === 'test') {
  runTests();
} else if (verb === 'bench') {
  runNode([inRoot('bench/index.js'), ...args]);
} else {
  // In this process, so that signals reach the server.
  await import('../backend/cli.js');
}
