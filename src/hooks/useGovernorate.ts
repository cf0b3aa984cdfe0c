import { createContext, useContext } from 'react';
import {
  listComplaintDepartments,
  type Category,
  type Department,
} from '../../domain/catalogue/catalogue';
import {
  findFormerName,
  type FormerDepartmentName,
} from '../../domain/catalogue/formerDepartmentName';
import type { District } from '../../domain/districts/district';
import { findLocalisedName, getLocalisedName } from '../../domain/language';
import type { PublicSettings } from '../../domain/settings/settings';
import { useLocale } from '../i18n/useLocale';
import type { RemoteValue } from './useRemoteValue';

/** The reference data that most screens need. Inactive entries are included, for their names. */
export interface Governorate {
  /** Null until an admin saves the settings. */
  settings: PublicSettings | null;
  departments: Department[];
  categories: Category[];
  districts: District[];
  formerDepartmentNames: FormerDepartmentName[];
}

/** The service opens when it has settings and a department that can receive a complaint. */
export function isServiceOpen({
  settings,
  departments,
  categories,
}: Governorate): boolean {
  return (
    settings !== null &&
    listComplaintDepartments(departments, categories).length > 0
  );
}

export const GovernorateContext =
  createContext<RemoteValue<Governorate> | null>(null);

export function useRemoteGovernorate(): RemoteValue<Governorate> {
  const governorate = useContext(GovernorateContext);
  if (!governorate) {
    throw new Error('useRemoteGovernorate requires a GovernorateProvider');
  }
  return governorate;
}

const EMPTY_GOVERNORATE: Governorate = {
  settings: null,
  departments: [],
  categories: [],
  districts: [],
  formerDepartmentNames: [],
};

/** Empty while loading. Use `useRemoteGovernorate` where a screen cannot work without the data. */
export function useGovernorate(): Governorate {
  return useRemoteGovernorate().value ?? EMPTY_GOVERNORATE;
}

interface CatalogueNames {
  getDepartmentName(departmentId: string | null): string;
  /** Returns the name that the department had at `time`. */
  getDepartmentNameAt(departmentId: string | null, time: Date): string;
  getCategoryName(categoryId: string | null): string;
}

export function useCatalogueNames(): CatalogueNames {
  const { t, language } = useLocale();
  const isLoaded = useRemoteGovernorate().value !== undefined;
  const { departments, categories, formerDepartmentNames } = useGovernorate();

  function getDepartmentNameAt(id: string | null, time: Date): string {
    const name =
      findFormerName(formerDepartmentNames, id, time) ??
      departments.find(department => department.id === id);
    if (name) {
      return getLocalisedName(name, language);
    }
    // Version 0.1.0 kept no name of a deleted department.
    return isLoaded ? t('catalogue.formerDepartment') : '';
  }

  return {
    getDepartmentName: id => findLocalisedName(departments, id, language) ?? '',
    getDepartmentNameAt,
    getCategoryName: id => findLocalisedName(categories, id, language) ?? '',
  };
}
