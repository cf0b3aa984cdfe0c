import { collection, orderBy, query } from 'firebase/firestore';
import { apiKeySchema, type ApiKey } from '../../domain/apiKeys/apiKey';
import {
  createApiKeyContract,
  revokeApiKeyContract,
} from '../../domain/apiKeys/contracts';
import type { FirebaseClients } from '../platform/AppDependencies';
import { createCallableClient } from './createCallableClient';
import { createListSource, type ListSource } from './sources/listSource';

export const createApiKey = createCallableClient(createApiKeyContract);
export const revokeApiKey = createCallableClient(revokeApiKeyContract);

export function createApiKeyListSource({
  firestore,
}: FirebaseClients): ListSource<ApiKey> {
  return createListSource(
    'apiKeys',
    apiKeySchema,
    query(collection(firestore, 'apiKeys'), orderBy('createdAt', 'desc')),
  );
}
