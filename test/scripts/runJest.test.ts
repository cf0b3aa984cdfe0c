import { setMaxWorkers } from '../../scripts/jest/jestArguments';
import { planTestRun } from '../../scripts/jest/planTestRun';
import { readTestSelection } from '../../scripts/jest/readTestSelection';

test('pure tests start no emulator', () => {
  expect(
    planTestRun({ appFileCount: 0, serverFileCount: 0, maxWorkerCount: 3 }),
  ).toEqual({ workerCount: 3, suiteCount: 0, emulatorNames: [] });
});

test('handler tests share one suite without the Functions emulator', () => {
  expect(
    planTestRun({ appFileCount: 0, serverFileCount: 40, maxWorkerCount: 3 }),
  ).toEqual({
    workerCount: 3,
    suiteCount: 1,
    emulatorNames: ['auth', 'firestore'],
  });
});

test.each([
  [1, 3, 1],
  [9, 3, 2],
  [50, 3, 3],
  [50, 1, 1],
])(
  '%i screen test files with maxWorkerCount=%i use %i workers, each with a suite',
  (appFileCount, maxWorkerCount, expectedCount) => {
    expect(
      planTestRun({
        appFileCount,
        serverFileCount: appFileCount,
        maxWorkerCount,
      }),
    ).toEqual({
      workerCount: expectedCount,
      suiteCount: expectedCount,
      emulatorNames: ['auth', 'firestore', 'functions'],
    });
  },
);

test.each(['--maxWorkers=4', '--maxWorkers 50%', '-w 4', '-w=4'])(
  'replaces "%s" and keeps the other arguments',
  option => {
    const args = ['-t', 'a wizard', ...option.split(' '), 'test/screens'];

    expect(setMaxWorkers(args, 2)).toEqual([
      '--maxWorkers=2',
      '-t',
      'a wizard',
      'test/screens',
    ]);
  },
);

test('classifies the selected files by the fixtures that they import, directly or not', async () => {
  const selection = await readTestSelection('jest.config.js', [
    '--maxWorkers=7',
    'test/domain/text.test.ts',
    'test/rules/clientWrites.test.ts',
    'test/screens/home/home.test.ts',
  ]);

  expect(selection).toEqual({
    appFileCount: 1,
    serverFileCount: 2,
    maxWorkerCount: 7,
  });
});
