import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { refreshMe, signOut, useMe } from '../accounts/queries';
import { ROLE_NAMES } from '../accounts/roles';
import { canChooseServer, serverAddress } from '../api/serverAddress';
import { useIsOnline } from '../connection';
import { Group, Section } from '../ui/layout';
import { ActionRow, InfoRow } from '../ui/rows';
import { ScrollScreen } from '../ui/screen';
import { Sheet } from '../ui/sheet';
import { StaleBanner, Unloaded } from '../ui/states';
import { DeleteAccountDialog } from './deleteAccountDialog';
import { PasswordForm } from './passwordForm';
import { VoiceKeySection } from './voiceKeySection';

export function SettingsScreen() {
	const isOnline = useIsOnline();
	const query = useMe();
	const me = query.data;
	const leave = useMutation({ mutationFn: signOut });
	const [open, setOpen] = useState<'password' | 'delete' | null>(null);
	const passwordTitle = me?.hasPassword ? 'Change password' : 'Set a password';
	function close() {
		setOpen(null);
	}
	return (
		<ScrollScreen title="Settings" onRefresh={refreshMe}>
			<StaleBanner query={query} />
			{!me && <Unloaded query={query} />}
			<Group>
				{me && <InfoRow icon="person-outline" title={`${ROLE_NAMES[me.role]} account`} detail={me.email} />}
				{canChooseServer && (
					<InfoRow icon="server-outline" title={serverAddress()} detail="Sign out to use another server" />
				)}
				{me && (
					<ActionRow
						icon="lock-closed-outline"
						title={passwordTitle}
						disabled={!isOnline}
						onPress={() => setOpen('password')}
					/>
				)}
				<ActionRow icon="log-out-outline" title="Sign out" busy={leave.isPending} onPress={() => leave.mutate()} />
			</Group>
			{me && <VoiceKeySection voiceKey={me.voiceKey} />}
			{me && (
				<Section title="Your data">
					<Group>
						<ActionRow
							icon="trash-outline"
							tone="danger"
							title="Delete account"
							detail="Erases your ads, media and personal data"
							disabled={!isOnline}
							onPress={() => setOpen('delete')}
						/>
					</Group>
				</Section>
			)}
			{open === 'password' && me && (
				<Sheet title={passwordTitle} onClose={close}>
					<PasswordForm hasPassword={me.hasPassword} />
				</Sheet>
			)}
			{open === 'delete' && <DeleteAccountDialog onClose={close} />}
		</ScrollScreen>
	);
}
