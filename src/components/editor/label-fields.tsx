import { memo, type ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import type { DraftFields } from "@/core/capture/drafts";
import type { SharedText } from "@/core/capture/shared-text";
import { sourcesOfOrigin, suggestSources } from "@/core/capture/source-suggestions";
import { useSources, useSourcesOfSite } from "@/hooks/queries/labels";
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
  shared?: SharedText;
  /** The body had the caret last, and not the source. */
  writing: boolean;
  onChange(fields: Partial<DraftFields>): void;
  onSourceFocus(): void;
  onDone(): void;
}

/** The type and the source. They are not given the body, so a keystroke does not draw them again. */
export const LabelFields = memo(function LabelFields(props: LabelFieldsProps): ReactElement {
  const { onChange, onDone } = props;
  const offered = sourcesOfOrigin(useSourcesOfSite(props.site) ?? [], props.site, props.shared);
  const suggestions = suggestSources(useSources() ?? [], props.source, offered);
  // With room for one row of chips, it has the types, or the suggestions while a source is chosen.
  const isCramped = useIsCramped();
  const hidesTypes = isCramped && !props.writing && suggestions.length > 0;
  return (
    <>
      <View style={hidesTypes && { display: "none" }}>
        <TypePicker
          noteId={props.noteId}
          value={props.type}
          onChange={(type) => onChange({ type })}
          onDone={onDone}
        />
      </View>
      <SourceField
        value={props.source}
        inherited={props.inherited}
        suggestions={isCramped && props.writing ? [] : suggestions}
        onChange={(source) => onChange({ source })}
        onFocus={props.onSourceFocus}
        onDone={onDone}
      />
    </>
  );
});
