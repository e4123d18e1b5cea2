import type { LocalDate } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, IconButton, Overline, Row } from '@/components/ui';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { useFormatter } from '@/i18n/useFormatter';

interface ChartHeaderProps {
  title: string;
  /** Replaces `title` and adds a button that calls `onClearSelection`. */
  selectedDate?: LocalDate;
  onClearSelection: () => void;
  badge: ReactNode;
  /** The leading figure. */
  children: ReactNode;
}

/** The rows have a minimum height, so that a selection does not move the chart under the finger. */
export function ChartHeader({
  title,
  selectedDate,
  onClearSelection,
  badge,
  children,
}: ChartHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return (
    <Column>
      <Row wrap justify="space-between" gap={4} style={styles.titleRow}>
        <Overline>
          {selectedDate ? formatDate(selectedDate, 'shortWeekdayMonthDay') : title}
        </Overline>
        {badge}
      </Row>
      <Row gap={0} style={styles.figureRow}>
        <Column fill>{children}</Column>
        {selectedDate && (
          <IconButton
            icon="close-circle"
            color="textMuted"
            variant="plain"
            label={t('progress.clearSelection')}
            style={styles.clearButton}
            onPress={onClearSelection}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  titleRow: { minHeight: 27, alignContent: 'center' },
  figureRow: { minHeight: MIN_TOUCH_SIZE },
  clearButton: { marginRight: -10 },
});
