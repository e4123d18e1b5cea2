export { TermsScreen as default } from '@/components/about/TermsScreen';
