import { serverConfigSchema } from '@adstudio/contract';
import { useState } from 'react';
import { Platform } from 'react-native';
import { serverAddressSchema } from '../api/addressRules';
import { ask } from '../api/client';
import { Problem } from '../api/problem';
import { queryClient, queryKeys } from '../api/queryClient';
import { serverAddress } from '../api/serverAddress';
import { usePreferences } from '../preferences';
import { Button } from '../ui/button';
import { Field, VERBATIM } from '../ui/field';
import { Group } from '../ui/layout';
import { ActionRow } from '../ui/rows';
import { Sheet, useCloseSheet } from '../ui/sheet';
import { useForm } from '../ui/useForm';

const NEEDS_HTTPS = Platform.OS === 'android' && !__DEV__;

/** Offered only while signed out, so that a session token never goes to another server. */
export function ServerChoice() {
	const [isOpen, setOpen] = useState(false);
	const address = usePreferences(state => state.serverAddress) ?? serverAddress();
	return (
		<>
			<Group>
				<ActionRow icon="server-outline" title="Server" detail={address} onPress={() => setOpen(true)} />
			</Group>
			{isOpen && (
				<Sheet title="Server" onClose={() => setOpen(false)}>
					<ServerForm />
				</Sheet>
			)}
		</>
	);
}

function ServerForm() {
	const close = useCloseSheet();
	const form = useForm({
		schema: serverAddressSchema,
		initialValues: { address: serverAddress() },
		onSubmit: async ({ address }) => {
			if (NEEDS_HTTPS && address.startsWith('http:')) {
				throw new Problem('no_server', 'On Android, the installed app needs an https address.', { field: 'address' });
			}
			const config = await ask('GET /config', serverConfigSchema, { baseURL: address }).catch(() => {
				throw new Problem('no_server', `No Ad Studio server answered at ${address}.`, { field: 'address' });
			});
			usePreferences.setState({ serverAddress: address });
			queryClient.setQueryData(queryKeys.config, config);
			close();
		},
	});
	return (
		<>
			<Field
				{...form.field('address')}
				label="Server address"
				hint="Whoever runs your Ad Studio can give you this."
				inputMode="url"
				{...VERBATIM}
				onSubmitEditing={form.submit}
			/>
			<Button label="Connect" busy={form.isSubmitting} onPress={form.submit} />
		</>
	);
}
