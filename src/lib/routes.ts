import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { SharedText } from "@/core/capture/shared-text";

export type Routes = {
  Notes: undefined;
  /** `draftId` names a draft that was left unsaved. */
  New: { draftId?: string } | undefined;
  /** `comment` puts the caret on a new comment line. */
  Edit: { id: string; comment?: boolean };
  /** `fromApp` is set when another app is waiting behind this one. */
  Share: (SharedText & { draftId?: string; fromApp?: boolean }) | undefined;
  Note: { id: string };
  /** Shows the notes that pass the list's filters. */
  Read: undefined;
  Review: undefined;
  Sync: undefined;
  Settings: undefined;
  Types: undefined;
  Sources: undefined;
  Deleted: undefined;
  Conflicts: undefined;
  BringIn: undefined;
  Problems: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
