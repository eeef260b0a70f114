import { text } from 'node:stream/consumers';

import { brouter } from './brouter';
import { forecast } from './forecast';
import { overpass } from './overpass';
import { photon } from './photon';
import type { Service, ServiceRequest } from './service.types';
import { tiles } from './tiles';
import { listen } from '../web/listen';

/** By the first part of the path. */
export const SERVICES = { brouter, photon, overpass, forecast, tiles };

type ServiceName = keyof typeof SERVICES;

export interface StandIn {
  origin: string;
  /** A test may replace a service, to make it slow or broken. */
  services: Record<ServiceName, Service>;
  requestsTo(name: ServiceName): ServiceRequest[];
  stop(): Promise<void>;
  /** Listens again at the same address. */
  restart(): Promise<void>;
}

/** The variables that point a build of the app at a stand-in. */
export const addressesAt = (origin: string): Record<string, string> => ({
  EXPO_PUBLIC_ROUTING_URL: `${origin}/brouter`,
  EXPO_PUBLIC_MAP_STYLE_URL: `${origin}/tiles/styles/liberty`,
  EXPO_PUBLIC_SEARCH_URL: `${origin}/photon/api`,
  EXPO_PUBLIC_OVERPASS_URL: `${origin}/overpass/api/interpreter`,
  EXPO_PUBLIC_FORECAST_URL: `${origin}/forecast/v1/forecast`,
});

const serviceOf = (url: URL): ServiceName => url.pathname.split('/')[1] as ServiceName;

/** Speaks the five services' protocols on loopback, from the test world's data. */
export async function startStandIn(): Promise<StandIn> {
  const services = { ...SERVICES };
  const requests: ServiceRequest[] = [];
  const open = (port?: number): ReturnType<typeof listen> =>
    listen(async (incoming, outgoing) => {
      const origin = `http://${incoming.headers.host}`;
      const request = { origin, url: new URL(incoming.url ?? '/', origin), body: await text(incoming) };
      requests.push(request);
      const reply = (await services[serviceOf(request.url)]?.(request)) ?? { status: 404, body: '' };
      outgoing.writeHead(reply.status ?? 200, {
        'Content-Type': reply.type ?? 'application/json',
        'Access-Control-Allow-Origin': '*',
        'Cache-Control': 'no-store',
      });
      outgoing.end(reply.body);
    }, port);
  let server = await open();
  return {
    origin: server.origin,
    services,
    requestsTo: (name) => requests.filter(({ url }) => serviceOf(url) === name),
    stop: () => server.close(),
    restart: async () => {
      server = await open(server.port);
    },
  };
}
