import { useNavigation } from "@react-navigation/native";
import type { PickedFile } from "@/core/files/picked-file";
import { withPickedFile } from "@/platform/files";
import { useNoteStore } from "@/providers/library-provider";
import { readFile, showFailure } from "./bring-in-store";

/** Opens Bring in notes on a file that has been picked. It resolves once the file is read. */
export function useBringInFile(): (file: PickedFile) => Promise<void> {
  const navigation = useNavigation();
  const store = useNoteStore();
  return (file) => {
    const reading = readFile(store, file);
    navigation.navigate("BringIn");
    return reading;
  };
}

/** Opens the file picker, and then the preview of the file. */
export function usePickFile(): () => Promise<void> {
  const navigation = useNavigation();
  const bringIn = useBringInFile();
  return async () => {
    try {
      await withPickedFile(bringIn);
    } catch (error) {
      showFailure(error);
      navigation.navigate("BringIn");
    }
  };
}
