import type { FoodFilters, FoodGroup } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, Column, Icon, Row, Switch, Text } from '@/components/ui';
import { MIN_TOUCH_SIZE } from '@/constants/layout';

const CHIP_ORDER: FoodGroup[] = ['carb', 'protein', 'fat'];

interface FilterBarProps {
  filters: FoodFilters;
  onChange: (filters: FoodFilters) => void;
}

export function FilterBar({ filters, onChange }: FilterBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column>
      <Row wrap>
        {CHIP_ORDER.map((group) => (
          <Chip
            key={group}
            label={t(`foodSearch.group.${group}`)}
            isSelected={group === filters.group}
            onPress={() => onChange({ ...filters, group: group === filters.group ? null : group })}
          />
        ))}
      </Row>
      <Row style={styles.switchRow}>
        <Icon name="star" size={17} color="accentText" />
        <Column fill>
          <Text variant="bodyStrong">{t('foodSearch.staplesFilter')}</Text>
        </Column>
        <Switch
          label={t('foodSearch.staplesFilter')}
          value={filters.staplesOnly}
          onChange={(staplesOnly) => onChange({ ...filters, staplesOnly })}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  switchRow: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 6 },
});
