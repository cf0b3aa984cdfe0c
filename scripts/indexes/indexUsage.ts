import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { EMULATOR_HOST } from '../../dev/emulators/emulatorConfig';
import { OUTPUT_DIRECTORY } from '../projectPaths';
import { ScriptError } from '../runScript';
import type { IndexDefinition } from './findMissingIndexes';

const INDEX_USAGE_PATH = path.join(OUTPUT_DIRECTORY, 'indexUsage.json');

export interface EmulatedProject {
  projectId: string;
  firestorePort: number;
}

interface IndexUsageResponse {
  /** `name` ends with `collectionGroups/<collectionGroup>/indexes/_`. */
  reports?: {
    index: Omit<IndexDefinition, 'collectionGroup'> & { name: string };
  }[];
}

async function fetchIndexUsage({
  projectId,
  firestorePort,
}: EmulatedProject): Promise<IndexDefinition[]> {
  const response = await fetch(
    `http://${EMULATOR_HOST}:${firestorePort}/emulator/v1/projects/${projectId}:indexUsage?database=projects/${projectId}/databases/(default)`,
  );
  if (!response.ok) {
    throw new ScriptError(
      `indexUsage failed with status=${response.status} for projectId=${projectId}`,
    );
  }
  const { reports = [] } = (await response.json()) as IndexUsageResponse;
  return reports.map(({ index: { name, queryScope, fields } }) => {
    const [collectionGroup] = name.split('/').slice(-3);
    return { collectionGroup, queryScope, fields };
  });
}

/** Saves the indexes that the queries since the emulator's start would need in production. */
export async function saveIndexUsage(
  projects: EmulatedProject[],
): Promise<void> {
  const usages = await Promise.all(projects.map(fetchIndexUsage));
  writeFileSync(INDEX_USAGE_PATH, JSON.stringify(usages.flat(), null, 2));
}

export function readIndexUsage(): IndexDefinition[] {
  if (!existsSync(INDEX_USAGE_PATH)) {
    throw new ScriptError(
      `${INDEX_USAGE_PATH} does not exist. Run npm test first.`,
    );
  }
  return JSON.parse(
    readFileSync(INDEX_USAGE_PATH, 'utf8'),
  ) as IndexDefinition[];
}
