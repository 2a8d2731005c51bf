import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { View } from "react-native";
import { PlainCard } from "@/components/list/note-card";
import { Group, Row } from "@/components/ui/group";
import { Segmented } from "@/components/ui/segmented";
import { Text } from "@/components/ui/text";
import type { Outlook } from "@/core/importers/add-notes";
import { openQuestion } from "@/core/importers/preview";
import type { Layout } from "@/core/importers/table/table";
import { fullDate } from "@/lib/times";
import { useAnnouncement } from "@/platform/announce";
import { useNoteStore } from "@/providers/library-provider";
import { type PreviewStep, previewAgain } from "./bring-in-store";
import {
  describeAdjustments,
  describeKind,
  describeOmission,
  describeOutlook,
  describeOutlookDetails,
} from "./phrases";
import { ColumnQuestions, columnName, DateQuestion } from "./table-questions";

function Lines({ label, lines }: { label: string; lines: string[] }): ReactElement | null {
  if (lines.length === 0) return null;
  return (
    <Group label={label}>
      {lines.map((line) => (
        <Text key={line} className="px-3.5 py-2.5 text-sm">
          {line}
        </Text>
      ))}
    </Group>
  );
}

/** A card as the list will have it, but with its whole date, so that a misread one shows. */
export function PreviewCard({ note, type }: Outlook["samples"][number]): ReactElement {
  return (
    <View testID="preview-card" className="rounded-xl border border-hairline bg-card">
      <PlainCard
        body={note.body}
        source={note.source}
        type={type}
        when={fullDate(note.createdAt)}
      />
    </View>
  );
}

interface DeletedQuestionProps {
  count: number;
  addsDeleted: boolean;
  onChange(addsDeleted: boolean): void;
}

function DeletedQuestion({ count, addsDeleted, onChange }: DeletedQuestionProps): ReactElement {
  const { t } = useLingui();
  const label = plural(count, {
    one: "You deleted # of this file’s notes",
    other: "You deleted # of this file’s notes",
  });
  return (
    <Group>
      <Row icon={Trash} label={label}>
        <Segmented<"leave" | "add">
          label={label}
          options={[
            { value: "leave", label: t`Leave out` },
            { value: "add", label: t`Add anew` },
          ]}
          value={addsDeleted ? "add" : "leave"}
          onChange={(choice) => onChange(choice === "add")}
        />
      </Row>
    </Group>
  );
}

export function FilePreview(step: PreviewStep): ReactElement {
  const { t } = useLingui();
  const store = useNoteStore();
  const { file, preview, outlook } = step;
  const read = preview.table;
  const table = "table" in file ? file.table : undefined;
  const onChange = (layout: Layout): void => void previewAgain(store, step, { layout });
  const namesOf = (columns: number[] = []): string =>
    table && read ? columns.map((at) => columnName(table, read.layout, at)).join(", ") : "";

  const title =
    openQuestion(preview) === "text-column"
      ? t`Which column holds the notes?`
      : describeOutlook(outlook);
  useAnnouncement(title);
  const details = describeOutlookDetails(outlook).join(" · ");
  const leftOut = [...preview.leftOut].map(([reason, count]) => describeOmission(reason, count));
  const names = namesOf(read?.unusedColumns);
  if (names) leftOut.push(t`Other columns: ${names}`);
  const columns = file.kind === "spreadsheet" && read && (
    <ColumnQuestions table={file.table} layout={read.layout} onChange={onChange} />
  );
  // Columns that the header settled come last, as something to check.
  const asksForColumns = table?.suggested.columns.text === undefined;

  return (
    <>
      <View role="status" className="gap-0.5 px-1">
        <Text kind="hint">{describeKind(file.kind)}</Text>
        <Text kind="title">{title}</Text>
        {details !== "" && <Text className="text-sm">{details}</Text>}
      </View>
      {asksForColumns && columns}
      {read?.unclearDate && (
        <DateQuestion example={read.unclearDate} layout={read.layout} onChange={onChange} />
      )}
      {outlook.deletedHere > 0 && (
        <DeletedQuestion
          count={outlook.deletedHere}
          addsDeleted={step.addsDeleted}
          onChange={(addsDeleted) => void previewAgain(store, step, { addsDeleted })}
        />
      )}
      <View className="gap-1.5">
        {outlook.samples.map((sample) => (
          <PreviewCard key={sample.note.id} {...sample} />
        ))}
      </View>
      <Lines label={t`Left out`} lines={leftOut} />
      <Lines label={t`Kept, with a change`} lines={describeAdjustments(preview.adjusted)} />
      {!asksForColumns && columns}
      {file.kind === "readwise" && (
        <Lines label={t`Columns`} lines={[namesOf(read?.usedColumns)]} />
      )}
    </>
  );
}
