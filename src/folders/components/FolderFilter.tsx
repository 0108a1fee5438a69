import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/ui/Button";
import { useLiveQuery } from "@/ui/hooks/useLiveQuery";
import { IconBadge } from "@/ui/IconBadge";
import { IconButton } from "@/ui/IconButton";
import { ListRow } from "@/ui/ListRow";
import { Prompt } from "@/ui/Prompt";
import { SCREEN_MARGIN } from "@/ui/theme";

import { describeFolderItems, type FolderSummary } from "../folderTotals";
import { useFolderService } from "../hooks/useFolderService";
import { DeleteFolderPrompt } from "./DeleteFolderPrompt";
import { RenamePrompt } from "./RenamePrompt";

const SUMMARY_TABLES = ["folders", "tracks", "markers"];
const ALL_FOLDERS_LABEL = "All folders";

type OpenPrompt = { kind: "choose" } | { kind: "rename" | "delete"; folder: FolderSummary } | null;

interface FolderFilterProps {
  folderId: string | null;
  changeView: (changes: { folderId: string | null }) => void;
}

function FolderBadge({ isChosen }: { isChosen: boolean }): ReactElement {
  return (
    <IconBadge
      icon={isChosen ? "check" : "folder-outline"}
      tone={isChosen ? "primary" : "quiet"}
      size={44}
      shape="tile"
    />
  );
}

/** Shows nothing until an import has created a folder. */
export function FolderFilter({ folderId, changeView }: FolderFilterProps): ReactNode {
  const { listFolders, renameFolder } = useFolderService();
  const folders = useLiveQuery(SUMMARY_TABLES, listFolders).data;
  const [prompt, setPrompt] = useState<OpenPrompt>(null);
  const chosenFolder = folders?.find((folder) => folder.id === folderId);
  const isChosenFolderDeleted = folders !== undefined && folderId !== null && !chosenFolder;

  useEffect(() => {
    if (isChosenFolderDeleted) changeView({ folderId: null });
  }, [changeView, isChosenFolderDeleted]);

  if (!folders?.length) return null;

  function chooseFolder(chosenId: string | null): void {
    changeView({ folderId: chosenId });
    closePrompt();
  }

  function closePrompt(): void {
    setPrompt(null);
  }

  return (
    <>
      <Button
        isCompact
        icon="folder-outline"
        tone={chosenFolder ? "tonal" : "neutral"}
        label={chosenFolder?.name ?? ALL_FOLDERS_LABEL}
        accessibilityLabel={`Folder: ${chosenFolder?.name ?? "all"}`}
        style={styles.button}
        onPress={() => setPrompt({ kind: "choose" })}
      />
      {prompt?.kind === "choose" && (
        <Prompt
          title="Folders"
          onDismiss={closePrompt}
          buttons={[{ label: "Done", tone: "neutral", onPress: closePrompt }]}
        >
          <View style={styles.rows}>
            <ListRow
              title={ALL_FOLDERS_LABEL}
              subtitle="Everything on this phone"
              leading={<FolderBadge isChosen={!chosenFolder} />}
              trailing={null}
              onPress={() => chooseFolder(null)}
            />
            {folders.map((folder, index) => (
              <ListRow
                key={folder.id}
                title={folder.name}
                subtitle={describeFolderItems(folder) || "Empty"}
                leading={<FolderBadge isChosen={folder === chosenFolder} />}
                hasSeparator={index < folders.length - 1}
                onPress={() => chooseFolder(folder.id)}
                trailing={
                  <View style={styles.actions}>
                    <IconButton
                      icon="pencil-outline"
                      label={`Rename ${folder.name}`}
                      tone="plain"
                      onPress={() => setPrompt({ kind: "rename", folder })}
                    />
                    <IconButton
                      icon="trash-can-outline"
                      label={`Delete ${folder.name}`}
                      tone="plain"
                      iconColor="danger"
                      onPress={() => setPrompt({ kind: "delete", folder })}
                    />
                  </View>
                }
              />
            ))}
          </View>
        </Prompt>
      )}
      {prompt?.kind === "rename" && (
        <RenamePrompt
          title="Rename folder"
          initialName={prompt.folder.name}
          saveName={(name) => renameFolder(prompt.folder.id, name)}
          onClose={() => setPrompt({ kind: "choose" })}
        />
      )}
      {prompt?.kind === "delete" && <DeleteFolderPrompt folder={prompt.folder} onClose={closePrompt} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: "48%" },
  // The prompt and the rows each bring the screen margin.
  rows: { marginHorizontal: -SCREEN_MARGIN },
  actions: { flexDirection: "row" },
});
