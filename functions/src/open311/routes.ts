import { RefusalError } from '../../../domain/refusal';
import { createServiceRequest } from './createServiceRequest';
import { getDiscovery } from './getDiscovery';
import type { Open311Context, Open311Result } from './open311Context';
import { postServiceRequestUpdate } from './postServiceRequestUpdate';
import {
  getFeatureCollection,
  getServiceRequest,
  listServiceRequests,
} from './readServiceRequests';
import { getServiceDefinition, listServices } from './services';

interface Route {
  method: 'GET' | 'POST';
  /** Its capture group is the handler's `resourceId`. */
  pathPattern: RegExp;
  /** The root element of the XML response. */
  rootName: string;
  handleRequest(
    context: Open311Context,
    resourceId: string,
  ): Promise<Open311Result>;
}

export const ROUTES: Route[] = [
  {
    method: 'GET',
    pathPattern: /^\/v2\/discovery\.(?:xml|json)$/,
    rootName: 'discovery',
    handleRequest: getDiscovery,
  },
  {
    method: 'GET',
    pathPattern: /^\/v2\/services\.(?:xml|json)$/,
    rootName: 'services',
    handleRequest: listServices,
  },
  {
    method: 'GET',
    pathPattern: /^\/v2\/services\/([^/]+)\.(?:xml|json)$/,
    rootName: 'service_definition',
    handleRequest: getServiceDefinition,
  },
  {
    method: 'GET',
    pathPattern: /^\/v2\/requests\.(?:xml|json)$/,
    rootName: 'service_requests',
    handleRequest: listServiceRequests,
  },
  {
    method: 'GET',
    pathPattern: /^\/v2\/requests\.geojson$/,
    rootName: 'service_requests',
    handleRequest: getFeatureCollection,
  },
  {
    method: 'GET',
    pathPattern: /^\/v2\/requests\/([^/]+)\.(?:xml|json)$/,
    rootName: 'service_requests',
    handleRequest: getServiceRequest,
  },
  {
    method: 'POST',
    pathPattern: /^\/v2\/requests\.(?:xml|json)$/,
    rootName: 'service_requests',
    handleRequest: createServiceRequest,
  },
  {
    method: 'POST',
    pathPattern: /^\/v2\/servicerequestupdates\.(?:xml|json)$/,
    rootName: 'service_request_updates',
    handleRequest: postServiceRequestUpdate,
  },
];

export function requireRoute(
  method: string,
  path: string,
): { route: Route; resourceId: string } {
  const routeMethod = method === 'HEAD' ? 'GET' : method;
  for (const route of ROUTES) {
    const match = route.pathPattern.exec(path);
    if (match && route.method === routeMethod) {
      return { route, resourceId: match[1] ?? '' };
    }
  }
  throw new RefusalError(
    'not-found',
    `path names no resource for method=${method}. Paths start with /v2 and end with .xml or .json`,
  );
}
