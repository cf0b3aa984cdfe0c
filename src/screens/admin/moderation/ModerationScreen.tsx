import { useState, type ReactNode } from 'react';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import TopTabs from '../../../components/TopTabs';
import { useLocale } from '../../../i18n/useLocale';
import CaseList from './CaseList';
import ModeratedContentList from './ModeratedContentList';

const SECTION_NAMES = ['reported', 'complaints', 'posts'] as const;

export default function ModerationScreen(): ReactNode {
  const { t } = useLocale();
  const [section, setSection] =
    useState<(typeof SECTION_NAMES)[number]>('reported');
  return (
    <ScreenLayout title={t('tabs.moderation')} color="background">
      <TopTabs
        options={SECTION_NAMES.map(value => ({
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
