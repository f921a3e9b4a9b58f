import { Image } from 'expo-image';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import appIcon from '../../assets/icon.png';
import { palette, radii, space } from '../theme';
import { Field, VERBATIM } from '../ui/field';
import { Column } from '../ui/layout';
import { ScrollScreen } from '../ui/screen';
import { Words } from '../ui/words';

export function AuthScreen({
	title,
	lead,
	pushed = false,
	children,
}: {
	title: string;
	lead: string;
	pushed?: boolean;
	children: ReactNode;
}) {
	return (
		<ScrollScreen pushed={pushed}>
			<Column gap="page" style={[styles.form, !pushed && styles.centered]}>
				{!pushed && <Image source={appIcon} style={styles.icon} accessibilityLabel="Ad Studio" />}
				<Column gap="xs">
					<Words kind="title" role="heading">
						{title}
					</Words>
					<Words tone="muted">{lead}</Words>
				</Column>
				{children}
			</Column>
		</ScrollScreen>
	);
}

export function EmailField(props: Omit<ComponentProps<typeof Field>, 'label'>) {
	return (
		<Field label="Email" inputMode="email" autoComplete="email" placeholder="you@agency.com" {...VERBATIM} {...props} />
	);
}

export function NewPasswordField(props: ComponentProps<typeof Field>) {
	return <Field secret autoComplete="new-password" hint="At least 8 characters." returnKeyType="go" {...props} />;
}

const styles = StyleSheet.create({
	form: { flexGrow: 1, paddingHorizontal: space.xs },
	centered: { justifyContent: 'center', paddingTop: space.section },
	icon: { width: 56, height: 56, borderRadius: radii.card, borderWidth: 1, borderColor: palette.outlineStrong },
});
