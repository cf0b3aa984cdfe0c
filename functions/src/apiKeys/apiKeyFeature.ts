import {
  createApiKeyContract,
  revokeApiKeyContract,
} from '../../../domain/apiKeys/contracts';
import { defineCallable } from '../runtime/callable';
import type { ServerFeature } from '../runtime/serverFeature';
import { createApiKey, revokeApiKey } from './manageApiKeys';

export const apiKeyFeature: ServerFeature = {
  callables: [
    defineCallable(createApiKeyContract, createApiKey),
    defineCallable(revokeApiKeyContract, revokeApiKey),
  ],
};
