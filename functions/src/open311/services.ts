import { isDepartmentInScope } from '../../../domain/apiKeys/apiKey';
import {
  listComplaintCategories,
  type Category,
} from '../../../domain/catalogue/catalogue';
import {
  findLocalisedName,
  getLocalisedName,
  type Language,
} from '../../../domain/language';
import { RefusalError } from '../../../domain/refusal';
import { loadCatalogue, type Catalogue } from './catalogue';
import type { Open311Context, Open311Result } from './open311Context';

const EXTERNAL_ID_DESCRIPTION: Record<Language, string> = {
  ar: 'الرقم المرجعي في نظامكم. إعادة الإرسال به لا تنشئ شكوى ثانية.',
  en: "Your system's own reference. A retry with it creates no second complaint.",
};

/** Refuses with `not-found` unless the category can receive a complaint. */
export function requireService(
  { departments, categories }: Catalogue,
  serviceCode: string,
): Category {
  const category = listComplaintCategories(departments, categories).find(
    ({ id }) => id === serviceCode,
  );
  if (!category) {
    throw new RefusalError('not-found', 'service_code was not found');
  }
  return category;
}

export async function listServices(
  context: Open311Context,
): Promise<Open311Result> {
  const { apiKey, language } = context;
  const { departments, categories } = await loadCatalogue(context);
  const services = listComplaintCategories(departments, categories).filter(
    ({ departmentId }) => !apiKey || isDepartmentInScope(apiKey, departmentId),
  );
  return {
    payload: services.map(category => {
      const name = getLocalisedName(category, language);
      const group = findLocalisedName(
        departments,
        category.departmentId,
        language,
      );
      return {
        service_code: category.id,
        service_name: name,
        description: `${group}: ${name}`,
        metadata: true,
        type: 'realtime',
        keywords: category.keywords.join(','),
        group,
      };
    }),
  };
}

export async function getServiceDefinition(
  context: Open311Context,
  serviceCode: string,
): Promise<Open311Result> {
  const { id } = requireService(await loadCatalogue(context), serviceCode);
  return {
    payload: {
      service_code: id,
      attributes: [
        {
          variable: true,
          code: 'external_id',
          datatype: 'string',
          required: false,
          datatype_description: null,
          order: 1,
          description: EXTERNAL_ID_DESCRIPTION[context.language],
          values: [],
        },
      ],
    },
  };
}
