import { memo, type ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import type { DraftFields } from "@/core/capture/drafts";
import { bookIdIn } from "@/core/capture/own-names";
import { parseShare, type SharedText } from "@/core/capture/shared-text";
import { quickSources, sourcesOfOrigin } from "@/core/capture/source-suggestions";
import { useSuggestions } from "@/hooks/queries/suggestions";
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
  /** The site that the note links to. */
  site: string | null;
  /** The work that the text's last line may name. */
  credit: string;
  shared?: SharedText;
  /** The body had the caret last, and not the source. */
  writing: boolean;
  onChange(fields: Partial<DraftFields>): void;
  onSourceFocus(): void;
  onDone(): void;
}

/** The type and the source. They are not given the body, so a keystroke does not draw them again. */
export const LabelFields = memo(function LabelFields(props: LabelFieldsProps): ReactElement {
  const { site, credit, shared, source, writing, onChange, onDone } = props;
  const prefill = shared ? parseShare(shared).source : "";
  const { recent, ownNames, usualType } = useSuggestions(props.noteId, {
    site,
    book: [site, shared?.sender, ""].includes(prefill) ? credit : prefill,
    bookId: bookIdIn(`${shared?.text} ${shared?.url}`),
    // Not at each key of a source that is being typed.
    source: shared ? (writing ? source : prefill) : "",
  });
  const offered = sourcesOfOrigin(ownNames, site, shared, credit);
  // With room for one row only, it has the types, or the suggestions while a source is chosen.
  const isCramped = useIsCramped();
  return (
    <>
      <View style={isCramped && !writing && { display: "none" }}>
        <TypePicker
          noteId={props.noteId}
          value={props.type}
          usual={usualType}
          onChange={(type) => onChange({ type })}
          onDone={onDone}
        />
      </View>
      <SourceField
        value={source}
        inherited={props.inherited}
        typing={!writing}
        offered={offered}
        chips={isCramped ? [] : quickSources(recent, source, offered)}
        onChange={(source) => onChange({ source })}
        onFocus={props.onSourceFocus}
        onDone={onDone}
      />
    </>
  );
});
