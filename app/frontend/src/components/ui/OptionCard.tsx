import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { CheckCircle } from './CheckCircle';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface OptionCardProps {
  title: string;
  description: string;
  icon: IconName;
  isSelected: boolean;
  onPress: () => void;
}

/** One answer of a single-choice question. */
export function OptionCard({
  title,
  description,
  icon,
  isSelected,
  onPress,
}: OptionCardProps): ReactNode {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress}>
      <Card isHighlighted={isSelected} style={styles.card}>
        <ListRow
          title={title}
          subtitle={description}
          icon={icon}
          iconColor={isSelected ? 'accentText' : 'textMuted'}
          trailing={<CheckCircle isChecked={isSelected} color="accent" />}
        />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 6 },
});
