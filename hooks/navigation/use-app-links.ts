import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import { useEffect } from "react";

import { useServices } from "@/hooks/services/use-services";
import { parseAppLink } from "@/services/navigation/app-links";

import type { StackRoutes } from "./routes";

/** Opens the target of a tapped widget or notification. */
export function useAppLinks(): void {
  const { linkRouter } = useServices();
  const navigation = useNavigation<NativeStackNavigationProp<StackRoutes>>();
  useEffect(
    () =>
      linkRouter.subscribe((url) => {
        const link = parseAppLink(url);
        if (link?.target === "note") navigation.navigate("NoteViewer", { noteId: link.noteId });
        else if (link?.target === "canvas") navigation.navigate("Canvas", { cardId: link.cardId }, { pop: true });
        else if (link?.target === "together") navigation.navigate("SharedCanvas", undefined, { pop: true });
        else if (link)
          navigation.popTo("Tabs", {
            screen: ({ home: "Home", garden: "Garden", dates: "Dates" } as const)[link.target],
          });
      }),
    [linkRouter, navigation],
  );
}
