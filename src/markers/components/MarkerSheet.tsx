import { type ReactElement, useState } from "react";

import { DeleteItemButton } from "@/folders/components/DeleteItemButton";
import { ItemSheet } from "@/folders/components/ItemSheet";
import { NameField } from "@/folders/components/NameField";
import { NotesField } from "@/folders/components/NotesField";
import { useAutoSavedText } from "@/folders/hooks/useAutoSavedText";
import { useFocusedItem } from "@/folders/hooks/useFocusedItem";
import { useShareItems } from "@/folders/hooks/useShareItems";
import { itemNameSchema } from "@/folders/itemName";
import { useMapFocus } from "@/map/hooks/useMapFocus";
import { PhotoField } from "@/photos/components/PhotoField";
import { AppText } from "@/ui/AppText";
import { useFailureToast } from "@/ui/hooks/useFailureToast";
import { IconButton } from "@/ui/IconButton";
import { Sheet, SheetBody } from "@/ui/Sheet";
import { formatMonthDay, formatTimeOfDay } from "@/units/time";

import { useMarkerService } from "../hooks/useMarkerService";
import type { Marker } from "../marker";
import { MARKER_TABLES } from "../markerRepository";
import { IconPicker } from "./IconPicker";
import { LiveRange } from "./LiveRange";
import { PositionField } from "./PositionField";

function MarkerNameField({ marker }: { marker: Marker }): ReactElement {
  const { updateMarker } = useMarkerService();
  const [originalName] = useState(marker.name);
  // Erasing a name letter by letter saves its first letters on the way, so an empty field restores the original.
  const [name, changeName] = useAutoSavedText(originalName, (text) =>
    updateMarker(marker.id, { name: itemNameSchema.safeParse(text).data ?? originalName }),
  );
  return <NameField value={name} onChangeText={changeName} selectTextOnFocus />;
}

function MarkerEditor({ marker }: { marker: Marker }): ReactElement {
  const { updateMarker, deletion, focusedMarker } = useMarkerService();
  const shareItems = useShareItems();
  const reportFailure = useFailureToast();
  const { id, createdAt } = marker;

  useFocusedItem(focusedMarker, marker);
  useMapFocus(marker);

  return (
    <Sheet
      title={marker.name}
      subtitle={<LiveRange target={marker} />}
      actions={
        <IconButton icon="export-variant" label="Share" onPress={() => shareItems({ markerIds: [id] })} />
      }
    >
      <SheetBody>
        <MarkerNameField marker={marker} />
        <PositionField marker={marker} />
        <IconPicker value={marker.icon} onChange={(icon) => void reportFailure(updateMarker(id, { icon }))} />
        <PhotoField owner={{ kind: "marker", id }} />
        <NotesField initialNotes={marker.notes} saveNotes={(notes) => updateMarker(id, { notes })} />
        <AppText variant="secondary">
          Marked {formatMonthDay(createdAt)}, {new Date(createdAt).getFullYear()} at{" "}
          {formatTimeOfDay(createdAt)}
        </AppText>
        <DeleteItemButton noun="marker" item={marker} deletion={deletion} />
      </SheetBody>
    </Sheet>
  );
}

export function MarkerSheet(): ReactElement {
  const { getMarker } = useMarkerService();
  return (
    <ItemSheet
      noun="Marker"
      tables={MARKER_TABLES}
      getItem={getMarker}
      renderItem={(marker) => <MarkerEditor marker={marker} />}
    />
  );
}
