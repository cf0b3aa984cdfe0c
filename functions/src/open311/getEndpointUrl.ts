import type { ServerContext } from '../runtime/context';

export function getEndpointUrl(context: ServerContext): string {
  return `${context.getFunctionsUrl()}/open311/v2`;
}
