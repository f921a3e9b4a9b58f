export { BillingScreen as default } from '../../src/billing/billingScreen';
