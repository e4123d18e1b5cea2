export {
  RootLayout as default,
  RootErrorBoundary as ErrorBoundary,
} from '@/components/root/RootLayout';
