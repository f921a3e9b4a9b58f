export { PushedBillingScreen as default } from '../src/billing/billingScreen';
