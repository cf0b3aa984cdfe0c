import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import AppIcon, { type IconName } from './AppIcon';
import AppText from './AppText';
import Card from './Card';
import Column from './Column';
import Row from './Row';

interface SectionCardProps {
  icon: IconName;
  title: string;
  children: ReactNode;
}

export default function SectionCard({
  icon,
  title,
  children,
}: SectionCardProps): ReactNode {
  return (
    <Card>
      <Column gap="md">
        <Row>
          <AppIcon name={icon} color="primaryText" />
          <AppText role="heading" variant="title" style={styles.title}>
            {title}
          </AppText>
        </Row>
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
