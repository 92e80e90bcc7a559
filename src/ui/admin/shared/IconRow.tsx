import { IconCircle, type IconComponent } from '@/ui/components/Icon';
import { ListRow, type ListRowProps } from '@/ui/components/ListRow';

export function IconRow({ icon, ...rowProps }: ListRowProps & { icon: IconComponent }) {
  return <ListRow leading={<IconCircle icon={icon} color={rowProps.titleColor} />} {...rowProps} />;
}
