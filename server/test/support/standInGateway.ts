import { createLocalGateway } from '../../src/paymentGateway';

/** The local gateway, except that it refuses the charges that `refuses` picks. */
export function createStandInGateway(refuses = charge => charge.customer.email.includes('refused')) {
	const local = createLocalGateway();
	return { charge: async charge => ({ ...(await local.charge(charge)), paid: !refuses(charge) }) };
}
