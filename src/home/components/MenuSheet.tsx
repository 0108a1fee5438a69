import type { ReactElement } from "react";

import { useLakeSummary } from "@/lakes/hooks/usePacks";
import { useMarkerService } from "@/markers/hooks/useMarkerService";
import { MARKER_TABLES } from "@/markers/markerRepository";
import { useTrackService } from "@/tracks/hooks/useTrackService";
import { TRACK_TABLES } from "@/tracks/trackRepository";
import { useLiveQuery } from "@/ui/hooks/useLiveQuery";
import type { IconName } from "@/ui/Icon";
import { IconBadge } from "@/ui/IconBadge";
import { ListRow } from "@/ui/ListRow";
import { Sheet, SheetBody } from "@/ui/Sheet";
import { replaceSheet } from "@/ui/sheetNavigation";
import { formatCount } from "@/units/measurements";

/** A blank keeps the row's layout while the count loads. */
function describeCount(count: number | undefined, noun: string): string {
  if (count === undefined) return " ";
  return count === 0 ? "None yet" : formatCount(count, noun);
}

export function MenuSheet(): ReactElement {
  const trackCount = useLiveQuery(TRACK_TABLES, useTrackService().countTracks).data;
  const markerCount = useLiveQuery(MARKER_TABLES, useMarkerService().countMarkers).data;
  const lakeSummary = useLakeSummary();

  const items: { title: string; subtitle: string; icon: IconName; href: string }[] = [
    {
      title: "Tracks",
      subtitle: describeCount(trackCount, "track"),
      icon: "map-marker-path",
      href: "/tracks",
    },
    {
      title: "Markers",
      subtitle: describeCount(markerCount, "marker"),
      icon: "map-marker-multiple-outline",
      href: "/markers",
    },
    { title: "Lakes", subtitle: lakeSummary, icon: "waves", href: "/lakes" },
    { title: "Import", subtitle: "GPX, KML, KMZ or ZIP", icon: "tray-arrow-down", href: "/import" },
    { title: "Settings", subtitle: "Units, GPS and storage", icon: "cog-outline", href: "/settings" },
  ];

  return (
    <Sheet title="Menu">
      <SheetBody isEdgeToEdge>
        {items.map(({ title, subtitle, icon, href }, index) => (
          <ListRow
            key={href}
            title={title}
            subtitle={subtitle}
            leading={<IconBadge icon={icon} size={48} shape="tile" />}
            hasSeparator={index < items.length - 1}
            onPress={() => replaceSheet(href)}
          />
        ))}
      </SheetBody>
    </Sheet>
  );
}
