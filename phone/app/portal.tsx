export { PortalScreen as default } from '../src/billing/portalScreen';
