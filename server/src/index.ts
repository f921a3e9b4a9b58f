export type { PaymentGateway } from './billing/gateway';
export { startServer } from './server';
export { readSettings, type Settings } from './settings';
