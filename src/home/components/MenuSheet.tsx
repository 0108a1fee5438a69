import type { ReactElement } from "react";

import type { IconName } from "@/ui/Icon";
import { IconBadge } from "@/ui/IconBadge";
import { ListRow } from "@/ui/ListRow";
import { Sheet, SheetBody } from "@/ui/Sheet";
import { replaceSheet } from "@/ui/sheetNavigation";

export function MenuSheet(): ReactElement {
  const items: { title: string; subtitle: string; icon: IconName; href: string }[] = [
    { title: "Tracks", subtitle: "", icon: "map-marker-path", href: "/tracks" },
    { title: "Markers", subtitle: "", icon: "map-marker-multiple-outline", href: "/markers" },
    { title: "Lakes", subtitle: "", icon: "waves", href: "/lakes" },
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
