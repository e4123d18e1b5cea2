import intersection from 'lodash/intersection';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Column,
  ListCard,
  ProgressBar,
  Row,
  Section,
  showUndoToast,
  Text,
} from '@/components/ui';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { useSetItemsTicked, type ShoppingList } from '@/queries/shoppingList';

import { ShoppingItemRow } from './ShoppingItemRow';

function ShoppingProgress({ weekStartDate, sections, tickedItemKeys }: ShoppingList): ReactNode {
  const { t } = useTranslation();
  const { mutate: setItemsTicked } = useSetItemsTicked();
  const itemKeys = sections.flatMap(({ items }) => items.map(({ key }) => key));
  const itemCount = itemKeys.length;
  const tickedCount = intersection(itemKeys, tickedItemKeys).length;

  function clearTicks(): void {
    const ticks = { weekStartDate, itemKeys: tickedItemKeys };
    setItemsTicked({ ...ticks, isTicked: false }, () =>
      showUndoToast(t('shopping.ticksCleared'), () => setItemsTicked({ ...ticks, isTicked: true })),
    );
  }

  return (
    <Column>
      <Row wrap justify="space-between" style={styles.progressRow}>
        <Text variant="bodyStrong">
          {tickedCount === itemCount
            ? t('shopping.complete')
            : t('shopping.progress', { tickedCount, itemCount })}
        </Text>
        {tickedCount > 0 && (
          <Button variant="text" isCompact label={t('shopping.clearTicks')} onPress={clearTicks} />
        )}
      </Row>
      <ProgressBar color="success" fraction={tickedCount / itemCount} />
    </Column>
  );
}

export function ShoppingSections({ list }: { list: ShoppingList }): ReactNode {
  const { t } = useTranslation();
  const { mutate: setItemsTicked } = useSetItemsTicked();
  const { weekStartDate, sections, tickedItemKeys } = list;
  return (
    <>
      <ShoppingProgress {...list} />
      {sections.map(({ section, items }) => (
        <Section key={section} title={t(`shopping.section.${section}`)}>
          <ListCard>
            {items.map((item) => (
              <ShoppingItemRow
                key={item.key}
                item={item}
                isTicked={tickedItemKeys.includes(item.key)}
                onChange={(isTicked) =>
                  setItemsTicked({ weekStartDate, itemKeys: [item.key], isTicked })
                }
              />
            ))}
          </ListCard>
        </Section>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  progressRow: { minHeight: MIN_TOUCH_SIZE, rowGap: 0, alignContent: 'center' },
});
