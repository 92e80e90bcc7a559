export { HandoverScreen as default } from '@/ui/handover/HandoverScreen';
