import type { MilestoneKind, NoteFilter } from "@lovesprig/core";
import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { PickedPhoto } from "@/services/photo/pick-photo";
import type { ReplyRequest } from "@/services/replies/reply-drafts";

export type TabRoutes = {
  Home: undefined;
  History: undefined;
  Garden: undefined;
  Dates: undefined;
};

export type StackRoutes = {
  // Signed out
  Welcome: undefined;
  SignIn: undefined;
  EnterCode: undefined;
  CreateAccount: undefined;
  /** `username` is the text already typed on Sign-in. */
  RecoverAccount: { username: string };
  ChangeServer: { nextRouteName: "SignIn" | "EnterCode" | "CreateAccount" } | undefined;

  // Signed in
  ProfileLoading: undefined;
  Pairing: undefined;
  RecoveryKey: undefined;
  Paywall: undefined;

  // Paired
  Settings: undefined;
  DisplayName: undefined;
  Language: undefined;
  ChangePassword: undefined;
  ReplaceRecoveryKey: undefined;
  Sessions: undefined;
  Licenses: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `cardId` names a card template to start from. */
  Canvas: { cardId?: string; reply?: ReplyRequest } | undefined;
  Photo: { recoveredPhoto?: PickedPhoto; reply?: ReplyRequest } | undefined;
  /** A null `noteId` opens the partner's latest note. `filter` selects the notes to page through. */
  NoteViewer: { noteId: string | null; filter?: NoteFilter };
  /** Without `milestoneId`, the form adds a milestone. */
  MilestoneForm: { milestoneId?: string; suggestion?: { kind: MilestoneKind; title: string } } | undefined;
  Scheduled: undefined;
  SharedCanvas: undefined;
  WidgetGuide: undefined;
  WidgetStyle: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types `useNavigation`.
    interface RootParamList extends StackRoutes {}
  }
}
