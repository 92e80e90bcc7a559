export { AdminFeedbackScreen as default } from '@/ui/admin/feedback/AdminFeedbackScreen';
