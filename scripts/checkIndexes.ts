import indexConfig from '../firestore.indexes.json';
import {
  findMissingIndexes,
  type IndexDefinition,
} from './indexes/findMissingIndexes';
import { readIndexUsage } from './indexes/indexUsage';
import { runScript, ScriptError } from './runScript';

runScript(async () => {
  const missingIndexes = findMissingIndexes(
    readIndexUsage(),
    indexConfig.indexes as IndexDefinition[],
  );
  if (missingIndexes.length > 0) {
    throw new ScriptError(
      `Add these to "indexes" in firestore.indexes.json:\n${JSON.stringify(missingIndexes, null, 2)}`,
    );
  }
  console.log(
    'firestore.indexes.json covers the queries of the last test run.',
  );
});
