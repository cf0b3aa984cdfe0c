import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Announcement } from '../../../domain/announcements/announcement';
import Column from '../../components/Column';
import HorizontalList from '../../components/list/HorizontalList';
import Row from '../../components/Row';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import AnnouncementSlide from '../announcements/AnnouncementSlide';

interface AnnouncementCarouselProps {
  announcements: Announcement[];
}

export default function AnnouncementCarousel({
  announcements,
}: AnnouncementCarouselProps): ReactNode {
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  return (
    <Column gap="md">
      <HorizontalList
        items={announcements}
        itemWidth={width}
        pagingEnabled
        onScroll={event =>
          setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))
        }
        renderItem={announcement => (
          <AnnouncementSlide item={announcement} style={styles.slide} />
        )}
      />
      {announcements.length > 1 && (
        <Row gap="xs" style={styles.dots}>
          {announcements.map(({ id }, index) => (
            <View
              key={id}
              style={[styles.dot, index === pageIndex && styles.activeDot]}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  slide: { flexGrow: 1, marginHorizontal: spacing.lg },
  dots: { justifyContent: 'center' },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radii.circle,
    backgroundColor: colors.textInverseSecondary,
  },
  activeDot: { width: 20, backgroundColor: colors.primary },
});
