export { RootErrorBoundary as ErrorBoundary, RootLayout as default } from '@/navigation/RootLayout';
