import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_FILE_BYTES } from "@/exchange/fileLimits";
import { AppText } from "@/ui/AppText";
import { Button } from "@/ui/Button";
import type { IconName } from "@/ui/Icon";
import { IconBadge } from "@/ui/IconBadge";
import { Sheet, SheetBody } from "@/ui/Sheet";
import { formatByteCount } from "@/units/measurements";

import { useImportService } from "../hooks/useImportService";
import { ImportIllustration } from "./ImportIllustration";

const SOURCES: { icon: IconName; title: string; hint: string }[] = [
  {
    icon: "message-text-outline",
    title: "From a friend",
    hint: "Tap the file in their message or email, and open it with Limpkin.",
  },
  {
    icon: "radar",
    title: "From a chartplotter",
    hint: "Export your waypoints and trails as GPX, and copy the file to this phone.",
  },
  {
    icon: "earth",
    title: "From another app",
    hint: "Save GPX from Navionics or OpenCPN, or KML or KMZ from Google Earth.",
  },
];

export function ImportStart(): ReactElement {
  const importer = useImportService();
  return (
    <Sheet
      title="Import"
      subtitle={`GPX, KML, KMZ or ZIP, up to ${formatByteCount(MAX_FILE_BYTES)}`}
      footer={<Button label="Choose a file" icon="folder-open-outline" onPress={importer.chooseFile} />}
    >
      <SheetBody>
        <ImportIllustration />
        {SOURCES.map(({ icon, title, hint }) => (
          <View key={title} accessible style={styles.source}>
            <IconBadge icon={icon} size={48} shape="tile" />
            <View style={styles.text}>
              <AppText variant="rowTitle">{title}</AppText>
              <AppText variant="secondary">{hint}</AppText>
            </View>
          </View>
        ))}
      </SheetBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  source: { flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1 },
});
