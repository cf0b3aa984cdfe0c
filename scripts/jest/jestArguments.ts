import { parseArgs } from 'node:util';

/** The arguments with which Node runs Jest. */
export function buildJestCommand(configPath: string, args: string[]): string[] {
  return [require.resolve('jest/bin/jest'), `--config=${configPath}`, ...args];
}

/** Replaces the `--maxWorkers` option of `args`, in any of its spellings. */
export function setMaxWorkers(args: string[], workerCount: number): string[] {
  const { tokens } = parseArgs({
    args,
    options: { maxWorkers: { type: 'string', short: 'w' } },
    strict: false,
    tokens: true,
  });
  const optionIndexes = tokens.flatMap(token => {
    if (token.kind !== 'option' || token.name !== 'maxWorkers') {
      return [];
    }
    return token.inlineValue ? [token.index] : [token.index, token.index + 1];
  });
  return [
    `--maxWorkers=${workerCount}`,
    ...args.filter((_, index) => !optionIndexes.includes(index)),
  ];
}
