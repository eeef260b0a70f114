import Constants from 'expo-constants';
import { z } from 'zod';

const extraSchema = z.object({
  services: z.object({
    routing: z.string(),
    mapStyle: z.string(),
    search: z.string(),
    overpass: z.string(),
    forecast: z.string(),
  }),
  usesLocalServices: z.boolean(),
});

/** The service addresses of app.config.ts. */
export const { services: serviceUrls, usesLocalServices } = extraSchema.parse(Constants.expoConfig?.extra);
