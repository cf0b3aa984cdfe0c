import { existsSync } from 'node:fs';
import path from 'node:path';
import { ScriptError } from '../runScript';

export function findExecutable(name: string): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .map(directory => path.join(directory, name))
    .find(candidate => existsSync(candidate));
}

export function requireExecutable(name: string, productName: string): void {
  if (!findExecutable(name)) {
    throw new ScriptError(
      `Missing prerequisite: "${name}" is not on PATH. Install ${productName}.`,
    );
  }
}
