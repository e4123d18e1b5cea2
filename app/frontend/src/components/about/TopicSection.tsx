import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, IconTile, ListCard, Row, Section, Text, type IconName } from '@/components/ui';
import type { ColorName } from '@/constants/colors';

interface Topic {
  title: string;
  text: string;
  icon: IconName;
  iconColor?: ColorName;
}

/** A titled card of short paragraphs, each under an icon and a heading. */
export function TopicSection({ title, topics }: { title: string; topics: Topic[] }): ReactNode {
  return (
    <Section title={title}>
      <ListCard>
        {topics.map((topic) => (
          <Column key={topic.title} gap={8} style={styles.topic}>
            <Row gap={10}>
              <IconTile icon={topic.icon} color={topic.iconColor} size={32} />
              <Text role="heading" variant="heading">
                {topic.title}
              </Text>
            </Row>
            <Text color="textMuted">{topic.text}</Text>
          </Column>
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  topic: { paddingVertical: 14 },
});
