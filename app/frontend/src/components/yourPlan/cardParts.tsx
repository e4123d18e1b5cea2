import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  Column,
  Divider,
  Figure,
  Icon,
  IconTile,
  Row,
  Text,
  Touchable,
  useTheme,
  type IconName,
} from '@/components/ui';

/** The uppercase heading of a card, with `children` at the end of its line. */
export function CardHeading({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <Row wrap justify="space-between">
      <Text role="heading" variant="overline" color="textMuted">
        {title}
      </Text>
      {children}
    </Row>
  );
}

export function CardNote({ children }: { children: string }): ReactNode {
  return (
    <Text variant="caption" color="textMuted">
      {children}
    </Text>
  );
}

interface IconHeadingProps {
  icon: IconName;
  title: string;
  description: string;
}

export function IconHeading({ icon, title, description }: IconHeadingProps): ReactNode {
  const { isLargeText } = useTheme();
  return (
    <Row gap={12} align="flex-start">
      {!isLargeText && <IconTile icon={icon} />}
      <Column fill gap={2}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <CardNote>{description}</CardNote>
      </Column>
    </Row>
  );
}

/** The last row of a card, which opens `href`. */
export function CardLink({ label, href }: { label: string; href: Href }): ReactNode {
  return (
    <Column gap={2} style={styles.link}>
      <Divider />
      <Touchable onPress={() => router.navigate(href)}>
        <Row justify="space-between">
          <Text variant="bodyStrong" size={15} color="accentText">
            {label}
          </Text>
          <Icon name="chevron-forward" size={18} color="accentText" />
        </Row>
      </Touchable>
    </Column>
  );
}

export interface LabelledFigure {
  label: string;
  value: string;
  unit: string;
}

export function FigureLine({ label, value, unit }: LabelledFigure): ReactNode {
  return (
    <Row accessible justify="space-between">
      <Text>{label}</Text>
      <Figure size={20} value={value} unit={unit} />
    </Row>
  );
}

/** Large figures side by side, each under its label. */
export function FigureColumns({ figures }: { figures: LabelledFigure[] }): ReactNode {
  return (
    <Row wrap gap={12} justify="space-between">
      {figures.map(({ label, value, unit }) => (
        <Column key={label} accessible>
          <CardNote>{label}</CardNote>
          <Figure size={28} value={value} unit={unit} />
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { marginBottom: -13 },
});
