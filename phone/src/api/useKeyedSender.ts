import { useState } from 'react';
import { randomKey } from './randomKey';
import { createKeyedSender, type KeyedSender } from './requestKeys';

/** Keys that last as long as the sheet or dialog that asks for the action. */
export function useKeyedSender(): KeyedSender {
	const [sender] = useState(() => createKeyedSender(randomKey));
	return sender;
}
