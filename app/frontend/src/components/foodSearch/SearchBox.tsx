import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, IconButton, InputFrame, TextInput } from '@/components/ui';

interface SearchBoxProps {
  text: string;
  onChangeText: (text: string) => void;
  onScanPress: () => void;
}

export function SearchBox({ text, onChangeText, onScanPress }: SearchBoxProps): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame hasError={false} isFocused={isFocused}>
      <Icon name="search" color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={t('foodSearch.searchFoods')}
        placeholder={t('foodSearch.searchFoods')}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={text}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          color="textMuted"
          label={t('foodSearch.clear')}
          onPress={() => onChangeText('')}
          style={styles.button}
        />
      )}
      <IconButton
        variant="plain"
        icon="barcode-outline"
        label={t('barcode.title')}
        onPress={onScanPress}
        style={styles.button}
      />
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1 },
  button: { marginRight: -8 },
});
