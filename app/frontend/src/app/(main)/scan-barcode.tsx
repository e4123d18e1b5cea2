export { ScannerScreen as default } from '@/components/barcode/ScannerScreen';
