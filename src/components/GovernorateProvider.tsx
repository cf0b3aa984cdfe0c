import { useMemo, type ReactNode } from 'react';
import {
  getLocalisedName,
  type BilingualName,
  type Language,
} from '../../domain/language';
import { useCatalogueList } from '../hooks/useCatalogueList';
import { GovernorateContext } from '../hooks/useGovernorate';
import { useRemoteValue } from '../hooks/useRemoteValue';
import { useLocale } from '../i18n/useLocale';
import { useDependencies } from '../platform/DependenciesContext';
import {
  createCatalogueRevisionSource,
  createCategoriesSource,
  createDepartmentsSource,
  createFormerDepartmentNamesSource,
} from '../services/catalogueService';
import { createDistrictIndexSource } from '../services/districtService';
import { createPublicSettingsSource } from '../services/settingsService';
import DistrictBoundariesProvider from './districts/DistrictBoundariesProvider';

interface GovernorateProviderProps {
  children: ReactNode;
}

function sortByName<Entity extends BilingualName>(
  entities: Entity[],
  language: Language,
): Entity[] {
  const collator = new Intl.Collator(language);
  return [...entities].sort((first, second) =>
    collator.compare(
      getLocalisedName(first, language),
      getLocalisedName(second, language),
    ),
  );
}

/** Listens to the settings, catalogue and districts for the app's lifetime, which also persists them for offline use. */
export default function GovernorateProvider({
  children,
}: GovernorateProviderProps): ReactNode {
  const { firebase } = useDependencies();
  const { language } = useLocale();
  const settings = useRemoteValue(createPublicSettingsSource(firebase));
  const revision = useRemoteValue(createCatalogueRevisionSource(firebase));
  const departments = useCatalogueList(
    createDepartmentsSource(firebase),
    revision,
  );
  const categories = useCatalogueList(
    createCategoriesSource(firebase),
    revision,
  );
  const formerNames = useCatalogueList(
    createFormerDepartmentNamesSource(firebase),
    revision,
  );
  const districtIndex = useRemoteValue(createDistrictIndexSource(firebase));

  const value = useMemo(() => {
    if (
      settings.value === undefined ||
      !departments.value ||
      !categories.value
    ) {
      return undefined;
    }
    return {
      settings: settings.value,
      departments: sortByName(departments.value, language),
      categories: sortByName(categories.value, language),
      // The cache of version 0.1.0 has neither of these entries, and must open offline.
      formerDepartmentNames: formerNames.value ?? [],
      districts: sortByName(districtIndex.value?.districts ?? [], language),
    };
  }, [
    settings.value,
    departments.value,
    categories.value,
    formerNames.value,
    districtIndex.value,
    language,
  ]);

  const parts = [settings, departments, categories, formerNames, districtIndex];
  const governorate = {
    value,
    error: settings.error ?? departments.error ?? categories.error,
    hasResponse: parts.every(part => part.hasResponse),
    isRefreshing: parts.some(part => part.isRefreshing),
    refresh: () => parts.forEach(part => part.refresh()),
  };
  return (
    <GovernorateContext value={governorate}>
      <DistrictBoundariesProvider
        version={districtIndex.value?.boundariesVersion}
      >
        {children}
      </DistrictBoundariesProvider>
    </GovernorateContext>
  );
}
