import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuButton, StackHeader } from '@/components/ui';
import { useClearConversation } from '@/queries/chat';
import { useServices } from '@/services/services';

interface ChatHeaderProps {
  remainingCount: number | undefined;
  hasMessages: boolean;
}

export function ChatHeader({ remainingCount, hasMessages }: ChatHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { nativeControls } = useServices();
  const { mutate: clearConversation } = useClearConversation();

  async function confirmClearing(): Promise<void> {
    const request = t('assistant.clearConfirmation', { returnObjects: true });
    if (await nativeControls.requestConfirmation(request)) clearConversation();
  }

  const clearAction = {
    title: t('assistant.clear'),
    symbolName: 'trash',
    isDestructive: true,
    onPress: () => void confirmClearing(),
  };
  return (
    <StackHeader
      title={t('assistant.title')}
      subtitle={
        remainingCount === undefined
          ? undefined
          : t('assistant.remaining', { count: remainingCount })
      }
      actions={hasMessages && <MenuButton label={t('assistant.menu')} actions={[clearAction]} />}
    />
  );
}
