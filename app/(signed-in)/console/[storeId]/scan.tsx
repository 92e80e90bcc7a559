export { HandoverScanScreen as default } from '@/ui/handover/HandoverScanScreen';
