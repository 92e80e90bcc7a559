import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';

import { commonText } from '@/i18n/common';
import { Icon } from '@/ui/components/Icon';
import { IconButton } from '@/ui/components/IconButton';
import { TextField, type TextFieldProps } from '@/ui/components/TextField';

const MAX_QUERY_LENGTH = 80;

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const clearButton = (
    <IconButton
      icon={X}
      size={18}
      label={commonText.clearSearch}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <TextField
      isLabelHidden
      placeholder={props.label}
      leading={<Icon icon={Search} size={20} color="textSecondary" />}
      trailing={props.value !== '' && clearButton}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_QUERY_LENGTH}
      {...props}
    />
  );
}
