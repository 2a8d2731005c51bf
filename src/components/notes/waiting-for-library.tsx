import { useLingui } from "@lingui/react/macro";
import Hourglass from "lucide-react-native/icons/hourglass";
import { type ReactNode, useEffect, useState } from "react";
import { EmptyState } from "@/components/ui/empty-state";

/** A read that ends sooner leaves the screen blank, so that nothing flashes. */
const NOTICEABLE_MS = 300;

/** For a screen whose first read waits behind long work, such as an import. */
export function WaitingForLibrary(): ReactNode {
  const { t } = useLingui();
  const [isLate, setLate] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLate(true), NOTICEABLE_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isLate && (
      <EmptyState
        icon={Hourglass}
        title={t`Waiting…`}
        hint={t`This will open as soon as the work on your notes is done.`}
      />
    )
  );
}
