import type { ReadyMade } from '@desktide/shared/content/catalogue/topics';
import type { Tag } from '@desktide/shared/content/tags';
import type { Day } from '@desktide/shared/rules/days';
import type { Mood } from '@desktide/shared/rules/moods';
import type { ExportChoice } from '@desktide/shared/rules/timeline';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { FailureCode } from '../platform/failure';

export type JourneyPart = 'timeline' | 'milestones' | 'skills' | 'streak';

export type LibrarySegment = 'videos' | 'documents' | 'audio';

export type TabRoutes = {
  Today: undefined;
  Insights: undefined;
  Practice: undefined;
  Journey: { part: JourneyPart } | undefined;
};

export type Routes = {
  /** `reason` is why the last session ended, unless the user signed out. */
  SignIn: { reason: FailureCode | null };
  SignInCode: { email: string; resendAt: number };
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  CheckIn: { mood?: Mood; day?: Day; editId?: string } | undefined;
  /** `aboutId` is the check-in that the reflection starts from. */
  Reflection: { editId?: string; aboutId?: string } | undefined;
  Entry: { id: string };
  Day: { day: Day };
  Milestone: { id: string } | undefined;
  Skill: { id: string } | undefined;
  Documents: undefined;
  DocumentForm: undefined;
  DocumentResult: { id: string };
  Export: undefined;
  ExportPreview: ExportChoice;
  Pattern: { tag: Tag };
  Topic: { id: string };
  TopicForm: { editId?: string; readyMade?: ReadyMade } | undefined;
  Library: { segment: LibrarySegment } | undefined;
  Player: undefined;
  Assessment: undefined;
  AssessmentForm: { editId: string } | undefined;
  AssessmentResult: { id: string };
  /** Open it with `useRequirePremium` or `useOpenPaywall` to continue after a purchase. */
  Paywall: undefined;
  Assistant: undefined;
  Stuck: undefined;
  SourceEntries: { entryIds: string[] };
  Settings: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how React Navigation learns our routes
    interface RootParamList extends Routes {}
  }
}
