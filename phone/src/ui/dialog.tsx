import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';
import { retryOr } from '../api/problem';
import { palette, radii, space } from '../theme';
import { ProblemBanner } from './banner';
import { Button } from './button';
import { Column, Pair } from './layout';
import { Words } from './words';

/** Asks before a step that cannot be undone, and stays open to show a failure. */
export function Dialog({
	title,
	message,
	action,
	onConfirm,
	onClose,
	busy,
	error,
	children,
}: {
	title: string;
	message: string;
	action: string;
	onConfirm: () => void;
	onClose: () => void;
	busy: boolean;
	error: unknown;
	children?: ReactNode;
}) {
	return (
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			animationType="fade"
			aria-label={title}
			onRequestClose={onClose}
		>
			<KeyboardAvoidingView behavior="padding" style={styles.scrim}>
				<ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centered}>
					<Column style={styles.dialog}>
						<Words kind="heading" role="heading">
							{title}
						</Words>
						<Words tone="muted">{message}</Words>
						{children}
						<ProblemBanner error={error} />
						<Pair>
							<Button look="secondary" label="Cancel" onPress={onClose} />
							<Button look="danger" label={retryOr(action, error)} onPress={onConfirm} busy={busy} />
						</Pair>
					</Column>
				</ScrollView>
			</KeyboardAvoidingView>
		</Modal>
	);
}

const styles = StyleSheet.create({
	scrim: { flex: 1, backgroundColor: palette.scrim },
	centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.page },
	dialog: {
		width: '100%',
		maxWidth: 320,
		padding: space.section,
		backgroundColor: palette.card,
		borderColor: palette.outlineStrong,
		borderWidth: 1,
		borderRadius: radii.dialog,
	},
});
