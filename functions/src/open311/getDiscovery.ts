import { CATALOGUE_REVISION_PATH } from '../../../domain/catalogue/catalogueRevision';
import { getLocalisedName, type Language } from '../../../domain/language';
import { loadPublicSettings } from '../settings/loadSettings';
import { getEndpointUrl } from './getEndpointUrl';
import type { Open311Context, Open311Result } from './open311Context';
import { MEDIA_TYPES } from './serialisePayload';

const KEY_SERVICE_LABEL: Record<Language, string> = {
  ar: 'لطلب مفتاح ربط',
  en: 'To request an API key',
};

/** Resolves to the time of the last change of the services or the contact details. */
async function loadChangeset({ firestore }: Open311Context): Promise<string> {
  const snapshots = await firestore.getAll(
    firestore.doc(CATALOGUE_REVISION_PATH),
    firestore.doc('settings/public'),
    { fieldMask: [] },
  );
  const timesMs = snapshots.map(
    ({ updateTime }) => updateTime?.toMillis() ?? 0,
  );
  return new Date(Math.max(...timesMs)).toISOString();
}

export async function getDiscovery(
  context: Open311Context,
): Promise<Open311Result> {
  const { language } = context;
  const [settings, changeset] = await Promise.all([
    loadPublicSettings(context),
    loadChangeset(context),
  ]);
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
