import type { ChatMessage } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, Column, Icon, Row, Text, useTheme } from '@/components/ui';
import { RADIUS } from '@/constants/layout';

interface MessageBubbleProps {
  message: ChatMessage;
  canRetry: boolean;
  onRetry: (message: ChatMessage) => void;
}

export function MessageBubble({ message, canRetry, onRetry }: MessageBubbleProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { role, text, status } = message;
  const isFailed = status === 'failed';
  const isFilled = role === 'user' && !isFailed;
  return (
    <Column gap={8} align={role === 'user' ? 'flex-end' : 'flex-start'}>
      <Card
        isHighlighted={role === 'user'}
        style={[styles.bubble, isFilled && { backgroundColor: colors.accent }]}
      >
        <Text
          selectable
          aria-label={t(`assistant.speakers.${role}`, { text })}
          color={isFilled ? 'onAccent' : 'text'}
        >
          {text}
        </Text>
      </Card>
      {isFailed && (
        <Row gap={10} wrap justify="flex-end">
          <Row gap={4}>
            <Icon name="alert-circle" size={16} color="danger" />
            <Text variant="captionStrong" color="danger">
              {t('assistant.notSent')}
            </Text>
          </Row>
          <Button
            variant="secondary"
            isCompact
            icon="refresh"
            label={t('common.retry')}
            disabled={!canRetry}
            style={styles.retryButton}
            onPress={() => onRetry(message)}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '86%', paddingHorizontal: 14, paddingVertical: 11 },
  retryButton: { borderRadius: RADIUS.pill },
});
