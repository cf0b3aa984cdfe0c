import type { ReactNode } from 'react';
import type {
  Category,
  Department,
} from '../../../../domain/catalogue/catalogue';
import { getLocalisedName } from '../../../../domain/language';
import { DEPARTMENT_APPEARANCE } from '../../../components/departmentAppearance';
import ListRow from '../../../components/ListRow';
import { useLocale } from '../../../i18n/useLocale';

interface DepartmentCategoriesProps {
  department: Department;
  categories: Category[];
  selectedCategoryId: string | null;
  onSelect(category: Category): void;
  onClose(): void;
}

export default function DepartmentCategories({
  department,
  categories,
  selectedCategoryId,
  onSelect,
  onClose,
}: DepartmentCategoriesProps): ReactNode {
  const { t, language } = useLocale();
  return (
    <>
      <ListRow
        {...DEPARTMENT_APPEARANCE[department.icon]}
        title={getLocalisedName(department, language)}
        subtitle={t('wizard.changeDepartment')}
        onPress={onClose}
      />
      {categories.map(category => (
        <ListRow
          key={category.id}
          role="radio"
          title={getLocalisedName(category, language)}
          isChecked={category.id === selectedCategoryId}
          onPress={() => onSelect(category)}
        />
      ))}
    </>
  );
}
