import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  DEMO_PROJECT_ID,
  EMULATOR_HOST,
  EMULATOR_PORTS,
} from '../../dev/emulators/emulatorConfig';
import { OUTPUT_DIRECTORY } from '../projectPaths';
import { ScriptError } from '../runScript';
import type { IndexDefinition } from './findMissingIndexes';

const INDEX_USAGE_PATH = path.join(OUTPUT_DIRECTORY, 'indexUsage.json');

/** The projects of the screen and handler tests. The rules tests run queries that the product does not. */
const TEST_PROJECT_IDS = [DEMO_PROJECT_ID, `${DEMO_PROJECT_ID}-functions`];

interface IndexUsageResponse {
  /** `name` ends with `collectionGroups/<collectionGroup>/indexes/_`. */
  reports?: {
    index: Omit<IndexDefinition, 'collectionGroup'> & { name: string };
  }[];
}

async function fetchIndexUsage(projectId: string): Promise<IndexDefinition[]> {
  const response = await fetch(
    `http://${EMULATOR_HOST}:${EMULATOR_PORTS.firestore}/emulator/v1/projects/${projectId}:indexUsage?database=projects/${projectId}/databases/(default)`,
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
export async function saveIndexUsage(): Promise<void> {
  const usages = await Promise.all(TEST_PROJECT_IDS.map(fetchIndexUsage));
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
