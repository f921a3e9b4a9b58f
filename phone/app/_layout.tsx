export { RootLayout as default } from '../src/shell/rootLayout';
export { CrashScreen as ErrorBoundary } from '../src/ui/deadEnds';
