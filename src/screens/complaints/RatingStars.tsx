import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_RATING } from '../../../domain/complaints/complaintLimits';
import AppIcon from '../../components/AppIcon';
import AppPressable from '../../components/AppPressable';
import Row from '../../components/Row';
import { useLocale } from '../../i18n/useLocale';
import { sizes } from '../../theme/metrics';

const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

interface RatingStarsProps {
  value: number | null;
  isDisabled: boolean;
  onChange(rating: number): void;
}

export default function RatingStars({
  value,
  isDisabled,
  onChange,
}: RatingStarsProps): ReactNode {
  const { t } = useLocale();
  return (
    <Row role="radiogroup" gap="xs" style={styles.stars}>
      {RATINGS.map(rating => (
        <AppPressable
          key={rating}
          role="radio"
          aria-label={t('complaints.ratingOf', { rating })}
          aria-checked={rating === value}
          disabled={isDisabled}
          onPress={() => onChange(rating)}
          style={styles.star}
        >
          <AppIcon
            name={rating <= (value ?? 0) ? 'star' : 'star-outline'}
            size={30}
            color="primaryText"
          />
        </AppPressable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stars: { justifyContent: 'center' },
  star: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
