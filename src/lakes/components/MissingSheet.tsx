import type { ReactElement } from "react";

import { Sheet, SheetBody } from "@/ui/Sheet";
import { replaceSheet } from "@/ui/sheetNavigation";
import { StateMessage } from "@/ui/StateMessage";

/** For a link to something that is not, or no longer, on the phone. */
export function MissingSheet({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <Sheet title={title}>
      <SheetBody>
        <StateMessage
          icon="map-search-outline"
          title={message}
          action={{ label: "Open Lakes", onPress: () => replaceSheet("/lakes") }}
        />
      </SheetBody>
    </Sheet>
  );
}
