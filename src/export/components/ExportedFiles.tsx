import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_FILE_BYTES } from "@/exchange/fileLimits";
import { Button } from "@/ui/Button";
import { IconBadge } from "@/ui/IconBadge";
import { ListRow } from "@/ui/ListRow";
import { Notice } from "@/ui/Notice";
import { SheetBody } from "@/ui/Sheet";
import { closeSheet } from "@/ui/sheetNavigation";
import { SCREEN_MARGIN } from "@/ui/theme";
import { formatByteCount, formatCount } from "@/units/measurements";

import type { ExportResult } from "../exportService";
import type { ExportRun } from "../hooks/useExportRun";

interface ExportedFilesProps extends Pick<ExportRun, "sharedUris" | "shareFile"> {
  result: Extract<ExportResult, { status: "written" }>;
}

export function ExportedFiles({ result, sharedUris, shareFile }: ExportedFilesProps): ReactElement {
  const { files, omittedPhotoCount } = result;
  const isSplit = files.length > 1;

  return (
    <SheetBody isEdgeToEdge>
      <View style={styles.margins}>
        {isSplit && (
          <Notice
            icon="file-multiple-outline"
            tone="tonal"
            message={`Split into ${files.length} files of up to ${formatByteCount(MAX_FILE_BYTES)}, so that each can be imported. Share them all.`}
          />
        )}
        {omittedPhotoCount > 0 && (
          <Notice
            icon="image-off-outline"
            message={`Left out ${formatCount(omittedPhotoCount, "photo")}: missing from this phone, or too large.`}
          />
        )}
      </View>
      {files.map((file, index) => {
        const title = isSplit ? `Part ${index + 1} of ${files.length}` : file.name;
        // The system does not report whether the file was sent, so the row only shows that sharing was opened.
        const isShared = sharedUris.includes(file.uri);
        const label = isShared ? "Share again" : "Share";
        return (
          <ListRow
            key={file.uri}
            title={title}
            subtitle={`${file.format.toUpperCase()} · ${formatByteCount(file.byteCount)}`}
            leading={<IconBadge icon="file-marker-outline" size={48} shape="tile" />}
            hasSeparator={index < files.length - 1}
            trailing={
              <Button
                isCompact
                tone={isShared ? "tonal" : "primary"}
                label={label}
                accessibilityLabel={`${label}: ${title}`}
                onPress={() => shareFile(file)}
              />
            }
          />
        );
      })}
      <View style={[styles.margins, styles.done]}>
        <Button
          label="Done"
          tone={files.every(({ uri }) => sharedUris.includes(uri)) ? "primary" : "neutral"}
          onPress={closeSheet}
        />
      </View>
    </SheetBody>
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: SCREEN_MARGIN, gap: 8 },
  done: { paddingTop: 12 },
});
