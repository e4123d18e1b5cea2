import range from 'lodash/range';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/layout';

import { Card } from './Card';
import { Column, Row } from './Flex';
import { useTheme } from './theme';

/** The loading state of a card of rows. */
export function Skeleton({ rowCount = 3 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  const fillStyle = { backgroundColor: useTheme().colors.surfaceRaised };
  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')}>
      {range(rowCount).map((index) => (
        <Row key={index} gap={12}>
          <View style={[styles.tile, fillStyle]} />
          <Column fill gap={8}>
            <View style={[styles.title, fillStyle]} />
            <View style={[styles.subtitle, fillStyle]} />
          </Column>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, borderRadius: RADIUS.control },
  title: { width: '55%', height: 12, borderRadius: RADIUS.pill },
  subtitle: { width: '75%', height: 10, borderRadius: RADIUS.pill },
});
