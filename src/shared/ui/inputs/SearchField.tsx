import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../buttons/IconButton';
import {TextField, type TextFieldProps} from './TextField';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(fieldProps: SearchFieldProps): ReactElement {
  const {t} = useTranslation();
  const {label, value, onChangeText} = fieldProps;
  return (
    <TextField
      isLabelHidden
      isCompact
      role="searchbox"
      icon={Search}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={MAX_QUERY_LENGTH}
      trailing={
        value !== '' && (
          <IconButton
            variant="plain"
            icon={CircleX}
            label={t('actions.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...fieldProps}
    />
  );
}
