import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { AssessmentFormScreen } from '../screens/assessment/AssessmentFormScreen';
import { AssessmentResultScreen } from '../screens/assessment/AssessmentResultScreen';
import { AssessmentScreen } from '../screens/assessment/AssessmentScreen';
import { AssistantScreen } from '../screens/assistant/AssistantScreen';
import { SourceEntriesScreen } from '../screens/assistant/SourceEntriesScreen';
import { CheckInScreen } from '../screens/checkIn/CheckInScreen';
import { DocumentFormScreen } from '../screens/documents/DocumentFormScreen';
import { DocumentResultScreen } from '../screens/documents/DocumentResultScreen';
import { DocumentsScreen } from '../screens/documents/DocumentsScreen';
import { EntryScreen } from '../screens/entry/EntryScreen';
import { ExportPreviewScreen } from '../screens/export/ExportPreviewScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { DayScreen } from '../screens/journey/DayScreen';
import { MilestoneScreen } from '../screens/journey/MilestoneScreen';
import { SkillScreen } from '../screens/journey/SkillScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { PatternScreen } from '../screens/pattern/PatternScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { PlayerScreen } from '../screens/player/PlayerScreen';
import { ReflectionScreen } from '../screens/reflection/ReflectionScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StuckScreen } from '../screens/stuck/StuckScreen';
import { TopicScreen } from '../screens/topic/TopicScreen';
import { TopicFormScreen } from '../screens/topicForm/TopicFormScreen';
import { PlayerBarLayout } from './PlayerBarLayout';
import type { Routes } from './routes';
import { Tabs } from './Tabs';

const { Navigator, Screen, Group } = createNativeStackNavigator<Routes>();

/** Only the artwork. On iOS the dismiss gesture takes drags in any direction, including those of the seek bar. */
const PLAYER_SWIPE_AREA = { bottom: 320 };

/** Every screen of a signed-in user. With `getComponent`, a screen's code first runs when it opens. */
export function JournalStack(): ReactNode {
  return (
    <Navigator screenOptions={{ headerShown: false }}>
      <Screen name="Tabs" component={Tabs} />
      <Group screenLayout={({ children }) => <PlayerBarLayout>{children}</PlayerBarLayout>}>
        <Screen name="Entry" getComponent={() => EntryScreen} />
        <Screen name="Day" getComponent={() => DayScreen} />
        <Screen name="Documents" getComponent={() => DocumentsScreen} />
        <Screen name="DocumentResult" getComponent={() => DocumentResultScreen} />
        <Screen name="Export" getComponent={() => ExportScreen} />
        <Screen name="ExportPreview" getComponent={() => ExportPreviewScreen} />
        <Screen name="Pattern" getComponent={() => PatternScreen} />
        <Screen name="Assistant" getComponent={() => AssistantScreen} />
        <Screen name="Stuck" getComponent={() => StuckScreen} />
        <Screen name="SourceEntries" getComponent={() => SourceEntriesScreen} />
        <Screen name="Topic" getComponent={() => TopicScreen} />
        <Screen name="Library" getComponent={() => LibraryScreen} />
        <Screen name="Assessment" getComponent={() => AssessmentScreen} />
        <Screen name="AssessmentResult" getComponent={() => AssessmentResultScreen} />
        <Screen name="Settings" getComponent={() => SettingsScreen} />
        <Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
      </Group>
      <Screen
        name="Player"
        getComponent={() => PlayerScreen}
        options={{
          animation: 'slide_from_bottom',
          gestureDirection: 'vertical',
          gestureResponseDistance: PLAYER_SWIPE_AREA,
        }}
      />
      <Group screenOptions={{ animation: 'fade_from_bottom' }}>
        <Screen name="CheckIn" getComponent={() => CheckInScreen} />
        <Screen name="Milestone" getComponent={() => MilestoneScreen} />
        <Screen name="Skill" getComponent={() => SkillScreen} />
        <Screen name="DocumentForm" getComponent={() => DocumentFormScreen} />
        <Screen name="Reflection" getComponent={() => ReflectionScreen} />
        <Screen name="TopicForm" getComponent={() => TopicFormScreen} />
        <Screen name="AssessmentForm" getComponent={() => AssessmentFormScreen} />
        <Screen name="Paywall" getComponent={() => PaywallScreen} />
      </Group>
    </Navigator>
  );
}
