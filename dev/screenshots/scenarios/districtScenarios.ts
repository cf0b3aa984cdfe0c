import type { Scenario, ScenarioDriver } from '../scenario';

const POINTS_PER_AREA = 8000;

function buildSampleFile(): string {
  const names = [
    ['ولاية بوشر', 'Bawshar'],
    [null, 'As Seeb'],
    ['ولاية قريات', 'Qurayyat'],
  ];
  const features = names.map(([nameAr, nameEn], areaIndex) => {
    const ring = Array.from({ length: POINTS_PER_AREA }, (_, index) => {
      const angle = (2 * Math.PI * index) / POINTS_PER_AREA;
      const radius = [5, 23, 211].reduce(
        (sum, frequency) =>
          sum + (0.05 * Math.sin(frequency * angle + areaIndex)) / frequency,
        0.09,
      );
      return [
        [58.4, 58.2, 58.6][areaIndex] + radius * Math.cos(angle),
        23.56 + radius * Math.sin(angle),
      ];
    });
    return {
      type: 'Feature',
      properties: { nameAr, nameEn },
      geometry: { type: 'Polygon', coordinates: [ring] },
    };
  });
  return JSON.stringify({ type: 'FeatureCollection', features });
}

async function chooseFile(
  { t, page, pressControl }: ScenarioDriver,
  name: string,
  content: string,
): Promise<void> {
  await page.evaluate(
    file => window.jiwarFakes?.documentPicker.enqueueFile(file),
    { name, content },
  );
  await pressControl(t('boundaries.chooseFile'));
}

export const DISTRICT_SCENARIOS: Scenario[] = [
  {
    name: 'districts',
    uid: 'admin',
    async run(driver) {
      const { t, pressControl, waitForText, scrollToEnd, capture } = driver;
      await pressControl(t('districts.title'));
      await capture('districts-list');
      await pressControl('Muttrah');
      await capture('districts-form');
      await pressControl(t('common.goBack'));
      await pressControl(t('districts.importFile'));
      await chooseFile(driver, 'wilayats.kml', '<kml></kml>');
      await capture('districts-import-refused');
      await chooseFile(driver, 'wilayats.geojson', buildSampleFile());
      await waitForText(t('boundaries.areas'));
      await capture('districts-import-1');
      await pressControl(t('districts.import'));
      await scrollToEnd();
      await capture('districts-import-2');
    },
  },
  {
    name: 'districts-service-area',
    uid: 'admin',
    async run(driver) {
      const { t, page, language, pressControl, waitForText, capture } = driver;
      await pressControl(t('settings.title'));
      await chooseFile(driver, 'wilayats.geojson', buildSampleFile());
      await pressControl(language === 'ar' ? 'ولاية بوشر' : 'Bawshar');
      await capture('districts-area-picker');
      await pressControl(t('common.done'));
      await waitForText('wilayats.geojson');
      await page.getByLabel(t('settings.latitude')).scrollIntoViewIfNeeded();
      await capture('districts-service-area');
    },
  },
];
