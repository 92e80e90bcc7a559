export { PeopleScreen as default } from '@/ui/admin/people/PeopleScreen';
