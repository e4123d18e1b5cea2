import type { ShoppingItem } from '@macrocycle/core';
import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, showToast } from '@/components/ui';
import type { ShoppingList } from '@/queries/shoppingList';
import { useServices } from '@/services/services';

import { useFormatAmounts } from './useFormatAmounts';

interface ShareListButtonProps {
  list: ShoppingList;
  /** The formatted dates that `list` covers. */
  dateRange: string;
}

/** Shares the unticked items of `list` as plain text. */
export function ShareListButton({ list, dateRange }: ShareListButtonProps): ReactNode {
  const { t } = useTranslation();
  const { files } = useServices();
  const formatAmounts = useFormatAmounts();
  const allItems = list.sections.flatMap(({ items }) => items);

  function isTicked({ key }: ShoppingItem): boolean {
    return list.tickedItemKeys.includes(key);
  }

  function formatLine(item: ShoppingItem): string {
    const { primary, secondary } = formatAmounts(item);
    const state = item.preparationState && t(`nutrition.preparationState.${item.preparationState}`);
    const quantities = compact([primary, secondary]).map((amount) => t('units.quantity', amount));
    return t('shopping.shareLine', {
      food: compact([item.name, item.brand, state]).join(', '),
      amount: quantities.join(t('common.separator')),
    });
  }

  function shareList(): void {
    const paragraphs = list.sections.flatMap(({ section, items }) => {
      const lines = items.filter((item) => !isTicked(item)).map(formatLine);
      return lines.length > 0 ? [t(`shopping.section.${section}`), ...lines].join('\n') : [];
    });
    files
      .shareText([t('shopping.shareTitle', { dateRange }), ...paragraphs].join('\n\n'))
      .catch(() => showToast({ message: t('shopping.shareFailed') }));
  }

  return (
    <Button
      variant="secondary"
      icon="share-outline"
      label={t(allItems.some(isTicked) ? 'shopping.shareRemaining' : 'shopping.share')}
      disabled={allItems.every(isTicked)}
      onPress={shareList}
    />
  );
}
