import { type RouteProp, useNavigation, useRoute } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import { useEffect } from "react";
import type { Draft } from "@/core/capture/drafts";
import type { Routes } from "@/lib/routes";

/**
 * Names the draft in its screen's parameters, so that the screen finds it again after a fault or a
 * reload. A link's shared text leaves the address, or a reload would share it again.
 */
export function useDraftInRoute({ id, kind }: Draft): void {
  const navigation = useNavigation<NativeStackNavigationProp<Routes, "Share">>();
  const { draftId, fromApp } = useRoute<RouteProp<Routes, "Share">>().params ?? {};
  useEffect(() => {
    // An edit's screen has its note's id.
    if (kind === "edit" || draftId === id) return;
    navigation.replaceParams(fromApp === true ? { draftId: id, fromApp } : { draftId: id });
  }, [navigation, kind, id, draftId, fromApp]);
}
