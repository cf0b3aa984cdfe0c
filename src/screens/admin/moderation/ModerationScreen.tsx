import { useState, type ReactNode } from 'react';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import TopTabs from '../../../components/TopTabs';
import { useLocale } from '../../../i18n/useLocale';
import CaseList from './CaseList';
import ModeratedContentList from './ModeratedContentList';

const SECTIONS = ['reported', 'complaints', 'posts'] as const;

export default function ModerationScreen(): ReactNode {
  const { t } = useLocale();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('reported');
  return (
    <ScreenLayout title={t('tabs.moderation')} color="background">
      <TopTabs
        options={SECTIONS.map(value => ({
          value,
          label: t(`moderation.section.${value}`),
        }))}
        value={section}
        onChange={setSection}
      />
      {section === 'reported' ? (
        <CaseList />
      ) : (
        <ModeratedContentList section={section} />
      )}
    </ScreenLayout>
  );
}
