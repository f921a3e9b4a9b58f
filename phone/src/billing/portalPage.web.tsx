export function PortalPage({ url }: { url: string }) {
	return <iframe title="Billing portal" src={url} style={{ flex: 1, border: 0, colorScheme: 'dark' }} />;
}
