import type { Service } from './service.types';

export const forecast: Service = () => ({ status: 501, body: '' });
