import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { createKeyedSender, type KeyedSender } from './requestKeys';

/** Keys that last as long as the sheet or dialog that asks for the action. */
export function useKeyedSender(): KeyedSender {
	const [sender] = useState(() => createKeyedSender(randomUUID));
	return sender;
}
