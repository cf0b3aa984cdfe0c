import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Category } from '../../../../domain/catalogue/catalogue';
import { getLocalisedName } from '../../../../domain/language';
import AppPressable from '../../../components/AppPressable';
import AppText from '../../../components/AppText';
import { useDepartmentAppearance } from '../../../components/departmentAppearance';
import IconTile from '../../../components/IconTile';
import { useLocale } from '../../../i18n/useLocale';
import { colors } from '../../../theme/colors';
import { radii, spacing } from '../../../theme/metrics';

interface CategoryTileProps {
  category: Category;
  isSelected: boolean;
  onPress(): void;
}

export default function CategoryTile({
  category,
  isSelected,
  onPress,
}: CategoryTileProps): ReactNode {
  const { language } = useLocale();
  const getAppearance = useDepartmentAppearance();
  const name = getLocalisedName(category, language);
  return (
    <AppPressable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected]}
    >
      <IconTile {...getAppearance(category.departmentId)} size={36} isRound />
      <AppText variant="label" isCentered>
        {name}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primarySurface,
  },
});
