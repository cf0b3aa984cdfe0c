import { buildFunctions } from './functionsBundle';
import { runScript, ScriptError } from './runScript';

runScript(async () => {
  const variant = process.argv[2];
  if (variant !== 'production' && variant !== 'dev') {
    throw new ScriptError(`variant=${variant} must be "production" or "dev"`);
  }
  await buildFunctions(variant);
});
