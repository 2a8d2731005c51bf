import { StackActions, useNavigation, useRoute } from "@react-navigation/native";
import { ask, type Question } from "@/stores/question-store";

export interface OwnScreen {
  /** Takes this screen out of the stack, wherever it lies. Does nothing once it is gone. */
  close(): void;
  /** Answers no without asking, unless this screen is in front. */
  ask(question: Question): Promise<boolean>;
}

/**
 * What a command may do to the screen that began it. A command can end long after its tap, and by
 * then Back, a share or a link may have put another screen in front.
 */
export function useOwnScreen(): OwnScreen {
  const navigation = useNavigation();
  const { key } = useRoute();
  return {
    close() {
      const stack = navigation.getState();
      if (!stack?.routes.some((route) => route.key === key)) return;
      navigation.dispatch({ ...StackActions.pop(), source: key, target: stack.key });
    },
    ask: async (question) => navigation.isFocused() && ask(question),
  };
}
