import { useMemo, useState, type ReactNode } from 'react';
import {
  listActiveCategories,
  listComplaintCategories,
  listComplaintDepartments,
  type Category,
} from '../../../../domain/catalogue/catalogue';
import { COMPLAINT_TITLE_LENGTH } from '../../../../domain/complaints/complaintLimits';
import { getLocalisedName } from '../../../../domain/language';
import type { PublicSettings } from '../../../../domain/settings/settings';
import { isolateLeftToRight } from '../../../../domain/text/bidi';
import { countCodePoints } from '../../../../domain/text/normalisation';
import AppButton from '../../../components/AppButton';
import Column from '../../../components/Column';
import SearchField from '../../../components/form/SearchField';
import ListRow from '../../../components/ListRow';
import TwoColumnGrid from '../../../components/TwoColumnGrid';
import { useGovernorate } from '../../../hooks/useGovernorate';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { useLocale } from '../../../i18n/useLocale';
import { hasTypedTitle } from '../../../stores/drafts/complaintDraft';
import CategorySearchResults from './CategorySearchResults';
import CategoryTile from './CategoryTile';
import DepartmentCategories from './DepartmentCategories';
import DepartmentRows from './DepartmentRows';
import type { WizardStepProps } from './useWizard';
import WizardStepLayout from './WizardStepLayout';

interface CategoryStepProps extends WizardStepProps {
  settings: PublicSettings;
}

export default function CategoryStep({
  wizard,
  settings,
}: CategoryStepProps): ReactNode {
  const { t, language } = useLocale();
  const governorate = useGovernorate();
  const openUrl = useOpenUrl();
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';
  const { draft, changeDraft, goToNextStep } = wizard;
  const categories = useMemo(
    () =>
      listComplaintCategories(governorate.departments, governorate.categories),
    [governorate.departments, governorate.categories],
  );
  const departments = listComplaintDepartments(
    governorate.departments,
    categories,
  );
  const selectedCategory = categories.find(({ id }) => id === draft.categoryId);
  const fallbackCategory = categories.find(({ isFallback }) => isFallback);
  // A selected tile or "Not sure" is marked in the overview, and any other category in its department.
  const openDepartment =
    selectedCategory?.isCommon || selectedCategory?.isFallback
      ? undefined
      : departments.find(({ id }) => id === draft.departmentId);

  function selectCategory(
    category: Category,
    name = getLocalisedName(category, language),
  ): void {
    const prefilledTitle =
      countCodePoints(name) < COMPLAINT_TITLE_LENGTH.min
        ? t('wizard.titleFromShortName', { name })
        : name;
    goToNextStep({
      departmentId: category.departmentId,
      categoryId: category.id,
      ...(!hasTypedTitle(draft) && { title: prefilledTitle, prefilledTitle }),
    });
  }

  function renderOptions(): ReactNode {
    if (isSearching) {
      return (
        <CategorySearchResults
          categories={categories}
          searchText={searchText}
          selectedCategoryId={draft.categoryId}
          onSelect={selectCategory}
        />
      );
    }
    if (openDepartment) {
      return (
        <DepartmentCategories
          department={openDepartment}
          categories={listActiveCategories(categories, openDepartment.id)}
          selectedCategoryId={draft.categoryId}
          onSelect={selectCategory}
          onClose={() => changeDraft({ departmentId: null, categoryId: null })}
        />
      );
    }
    return (
      <Column gap="xl">
        <TwoColumnGrid>
          {categories
            .filter(({ isCommon }) => isCommon)
            .map(category => (
              <CategoryTile
                key={category.id}
                category={category}
                isSelected={category === selectedCategory}
                onPress={() => selectCategory(category)}
              />
            ))}
        </TwoColumnGrid>
        <DepartmentRows
          departments={departments}
          categories={categories}
          onSelect={departmentId =>
            changeDraft({ departmentId, categoryId: null })
          }
        />
      </Column>
    );
  }

  return (
    <WizardStepLayout
      // Resets the scroll offset, which can be past a department's first categories.
      key={openDepartment?.id}
      wizard={wizard}
      heading={t('wizard.categoryHeading')}
      isNextDisabled={!selectedCategory}
      onNext={goToNextStep}
    >
      <SearchField
        label={t('wizard.searchLabel')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <Column>
        {renderOptions()}
        {fallbackCategory && (isSearching || !openDepartment) && (
          <ListRow
            role="radio"
            icon="help-circle-outline"
            tone="neutral"
            title={t('wizard.notSure')}
            subtitle={t('wizard.notSureHint')}
            isChecked={fallbackCategory === selectedCategory}
            onPress={() =>
              selectCategory(fallbackCategory, t('wizard.fallbackTitle'))
            }
          />
        )}
      </Column>
      <AppButton
        variant="link"
        icon="call-outline"
        label={t('wizard.emergency', {
          phone: isolateLeftToRight(settings.emergencyPhone),
        })}
        onPress={() => openUrl(`tel:${settings.emergencyPhone}`)}
      />
    </WizardStepLayout>
  );
}
