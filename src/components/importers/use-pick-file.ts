import { useNavigation } from "@react-navigation/native";
import { withPickedFile } from "@/platform/files";
import { readFile, showFailure } from "./bring-in-store";

/** Opens the file picker, and then the preview of the file. */
export function usePickFile(): () => Promise<void> {
  const navigation = useNavigation();
  const show = (): void => navigation.navigate("BringIn");
  return async () => {
    try {
      await withPickedFile((file) => {
        const reading = readFile(file);
        show();
        return reading;
      });
    } catch (error) {
      showFailure(error);
      show();
    }
  };
}
