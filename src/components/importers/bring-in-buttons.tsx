import { useLingui } from "@lingui/react/macro";
import FileInput from "lucide-react-native/icons/file-input";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/group";
import { usePickFile } from "./use-pick-file";

export function BringInRow(): ReactElement {
  const { t } = useLingui();
  const pickFile = usePickFile();
  return (
    <Row
      icon={FileInput}
      label={t`Bring in notes`}
      detail={t`From Kindle, Readwise, Keep, flomo or a spreadsheet`}
      onPress={pickFile}
    />
  );
}

export function BringInButton(): ReactElement {
  const { t } = useLingui();
  const pickFile = usePickFile();
  return <Button look="tonal" label={t`Bring in notes`} onPress={pickFile} />;
}
