import { DAILY_MESSAGE_LIMIT, MAX_MESSAGE_LENGTH } from '@macrocycle/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Banner,
  Column,
  ErrorText,
  IconButton,
  Row,
  Text,
  TextInput,
  useDiscardGuard,
  useTheme,
} from '@/components/ui';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { useFormatter } from '@/i18n/useFormatter';
import { useIsOnline } from '@/queries/network';

/** The message length from which the character counter is shown. */
const COUNTER_MIN_LENGTH = 800;

function CharacterCounter({ length }: { length: number }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const lengths = { length: formatNumber(length), maxLength: formatNumber(MAX_MESSAGE_LENGTH) };
  if (length > MAX_MESSAGE_LENGTH) {
    return <ErrorText align="right">{t('assistant.tooLong', lengths)}</ErrorText>;
  }
  return (
    <Text variant="caption" color="textMuted" align="right">
      {t('assistant.characterCount', lengths)}
    </Text>
  );
}

interface ComposerProps {
  canSend: boolean;
  isLimitReached: boolean;
  onSend: (text: string, onSaved: () => void) => void;
}

export function Composer({ canSend, isLimitReached, onSend }: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [draft, setDraft] = useState('');
  const text = draft.trim();
  // The input has no maxLength, which would silently truncate pasted text.
  const isTooLong = text.length > MAX_MESSAGE_LENGTH;

  useDiscardGuard(text !== '', t('assistant.discard', { returnObjects: true }));

  return (
    <Column gap={8} style={styles.composer}>
      {isLimitReached && (
        <Banner
          icon="moon-outline"
          message={t('assistant.limitReached', { limit: DAILY_MESSAGE_LIMIT })}
        />
      )}
      {!isLimitReached && !isOnline && (
        <Banner icon="cloud-offline-outline" message={t('assistant.offline')} />
      )}
      {text.length >= COUNTER_MIN_LENGTH && <CharacterCounter length={text.length} />}
      <Row align="flex-end">
        <TextInput
          multiline
          aria-label={t('assistant.inputLabel')}
          placeholder={t('assistant.placeholder')}
          value={draft}
          onChangeText={setDraft}
          style={[
            styles.input,
            {
              backgroundColor: colors.surface,
              borderColor: isTooLong ? colors.danger : colors.border,
            },
          ]}
        />
        <IconButton
          variant="filled"
          icon="arrow-up"
          label={t('assistant.send')}
          disabled={!canSend || text === '' || isTooLong}
          onPress={() => onSend(text, () => setDraft(''))}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  composer: { paddingHorizontal: SPACING.screen, paddingTop: 8, paddingBottom: SPACING.cardGap },
  input: {
    flex: 1,
    maxHeight: 132,
    paddingHorizontal: 16,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
  },
});
