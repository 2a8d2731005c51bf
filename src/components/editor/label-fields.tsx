import { memo, type ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import type { DraftFields } from "@/core/capture/drafts";
import type { SharedText } from "@/core/capture/shared-text";
import { SourceField } from "./source-field";
import { TypePicker } from "./type-picker";

/** What the form needs above the keyboard for all its rows and four lines of text. */
const ROOMY_HEIGHT = 420;

function useIsCramped(): boolean {
  const { height } = useWindowDimensions();
  return height - useKeyboardState((state) => (state.isVisible ? state.height : 0)) < ROOMY_HEIGHT;
}

interface LabelFieldsProps extends Omit<DraftFields, "body"> {
  noteId: string;
  inherited: boolean;
  site: string | null;
  shared?: SharedText;
  /** The body has the caret, so on a small phone it gets the suggestions' room. */
  writing: boolean;
  onChange(fields: Partial<DraftFields>): void;
  onSourceFocus(): void;
  onDone(): void;
}

/** The type and the source. They are not given the body, so a keystroke does not draw them again. */
export const LabelFields = memo(function LabelFields(props: LabelFieldsProps): ReactElement {
  const { onChange, onDone } = props;
  const isCramped = useIsCramped();
  return (
    <>
      <TypePicker
        noteId={props.noteId}
        value={props.type}
        onChange={(type) => onChange({ type })}
        onDone={onDone}
      />
      <SourceField
        value={props.source}
        inherited={props.inherited}
        site={props.site}
        shared={props.shared}
        suggesting={!(isCramped && props.writing)}
        onChange={(source) => onChange({ source })}
        onFocus={props.onSourceFocus}
        onDone={onDone}
      />
    </>
  );
});
