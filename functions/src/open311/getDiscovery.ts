import { getLocalisedName, type Language } from '../../../domain/language';
import { loadPublicSettings } from '../settings/loadSettings';
import { loadCatalogue } from './catalogue';
import { getEndpointUrl } from './getEndpointUrl';
import type { Open311Context, Open311Result } from './open311Context';
import { MEDIA_TYPES } from './serialisePayload';

const KEY_SERVICE_LABEL: Record<Language, string> = {
  ar: 'لطلب مفتاح ربط',
  en: 'To request an API key',
};

export async function getDiscovery(
  context: Open311Context,
): Promise<Open311Result> {
  const { language } = context;
  const [settings, { changedAt }] = await Promise.all([
    loadPublicSettings(context),
    loadCatalogue(context),
  ]);
  const changeset = changedAt.toISOString();
  const contact = [
    getLocalisedName(settings, language),
    settings.contactPhone,
    settings.contactEmail,
  ]
    .filter(Boolean)
    .join(', ');
  return {
    payload: {
      changeset,
      contact,
      key_service: `${KEY_SERVICE_LABEL[language]}: ${contact}`,
      endpoints: [
        {
          specification: 'http://wiki.open311.org/GeoReport_v2',
          url: getEndpointUrl(context),
          changeset,
          type: 'production',
          formats: [MEDIA_TYPES.xml, MEDIA_TYPES.json],
        },
      ],
    },
  };
}
