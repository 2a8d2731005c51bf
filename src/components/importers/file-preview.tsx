import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Group } from "@/components/ui/group";
import { Text } from "@/components/ui/text";
import type { Layout } from "@/core/importers/table/table";
import { noteCount } from "@/lib/phrases";
import { type PreviewStep, readAgain } from "./bring-in-store";
import { describeAdjustments, describeKind, describeOmission } from "./phrases";
import { PreviewCard } from "./preview-card";
import { ColumnQuestions, columnName, DateQuestion } from "./table-questions";

const CARDS = 3;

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

export function FilePreview({ file, preview }: PreviewStep): ReactElement {
  const { t } = useLingui();
  const { sources, table: read } = preview;
  const table = "table" in file ? file.table : undefined;
  const notes = noteCount(preview.notes.length);
  const onChange = (layout: Layout): void => void readAgain(file, layout);

  const leftOut = [...preview.leftOut].map(([reason, count]) => describeOmission(reason, count));
  if (table && read?.unusedColumns.length) {
    const names = read.unusedColumns.map((at) => columnName(table, read.layout, at)).join(", ");
    leftOut.push(t`Other columns: ${names}`);
  }
  const columns = file.kind === "spreadsheet" && read && (
    <ColumnQuestions table={file.table} layout={read.layout} onChange={onChange} />
  );
  // Columns that the header settled come last, as something to check.
  const asksForColumns = table?.suggested.columns.text === undefined;

  return (
    <>
      <View role="status" className="gap-0.5 px-1">
        <Text kind="hint">{describeKind(file.kind)}</Text>
        <Text kind="title">
          {sources === 0
            ? notes
            : plural(sources, { one: `${notes} from # source`, other: `${notes} from # sources` })}
        </Text>
      </View>
      {asksForColumns && columns}
      {read?.unclearDate && (
        <DateQuestion example={read.unclearDate} layout={read.layout} onChange={onChange} />
      )}
      <View className="gap-1.5">
        {preview.notes.slice(0, CARDS).map((note) => (
          <PreviewCard key={note.id} note={note} />
        ))}
      </View>
      <Lines label={t`Left out`} lines={leftOut} />
      <Lines label={t`Kept, with a change`} lines={describeAdjustments(preview.adjusted)} />
      {!asksForColumns && columns}
    </>
  );
}
