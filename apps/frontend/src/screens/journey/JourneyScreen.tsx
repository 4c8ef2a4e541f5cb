import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { PageTitle } from '../../components/Header';
import { FileUserIcon, PlusIcon } from '../../components/icons';
import { AssistantButton } from '../../components/premium/AssistantButton';
import { ScreenFrame } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import type { JourneyPart, TabRoutes } from '../../navigation/routes';
import { MilestoneList } from './MilestoneList';
import { ReaderRow } from './ReaderRow';
import { SkillList } from './SkillList';
import { StreakCalendar } from './StreakCalendar';
import { StreakFigures } from './StreakFigures';
import { Timeline } from './Timeline';

const PARTS: JourneyPart[] = ['timeline', 'milestones', 'skills', 'streak'];

export function JourneyScreen({
  route,
  navigation: tab,
}: BottomTabScreenProps<TabRoutes, 'Journey'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const part = route.params?.part ?? 'timeline';
  return (
    <ScreenFrame>
      <Timeline shown={part === 'timeline'}>
        <PageTitle
          title={t('common.tabs.Journey')}
          actions={
            <>
              <IconButton
                icon={FileUserIcon}
                label={t('reader.title')}
                onPress={() => navigation.navigate('Documents')}
              />
              <AssistantButton />
              <IconButton
                icon={PlusIcon}
                label={t(part === 'skills' ? 'skill.new' : 'milestone.new')}
                onPress={() => navigation.navigate(part === 'skills' ? 'Skill' : 'Milestone')}
              />
            </>
          }
        />
        <Segments
          label={t('common.tabs.Journey')}
          options={PARTS.map((id) => ({ id, label: t(`journey.parts.${id}`) }))}
          value={part}
          onChange={(chosen) => tab.setParams({ part: chosen })}
        />
        {part === 'milestones' && <MilestoneList />}
        {part === 'skills' && <SkillList />}
        {part === 'skills' && <ReaderRow />}
        {part === 'streak' && (
          <>
            <StreakFigures />
            <StreakCalendar />
          </>
        )}
      </Timeline>
    </ScreenFrame>
  );
}
