import { mdiClose, mdiMagnify } from '@mdi/js';
import type { ReactElement } from 'react';
import { useCommonText } from '@/locales/common';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface Props extends TextFieldProps {
  value: string;
  onChangeText: (value: string) => void;
}

export function SearchField(props: Props): ReactElement {
  const t = useCommonText();
  return (
    <TextField
      hideLabel
      icon={mdiMagnify}
      placeholder={props.label}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      maxLength={60}
      right={
        props.value !== '' && (
          <IconButton
            icon={mdiClose}
            label={t('clearSearch')}
            color="muted"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
