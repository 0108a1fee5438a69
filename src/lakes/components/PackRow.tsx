import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/ui/Button";
import { Icon } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import { ListRow } from "@/ui/ListRow";
import { ProgressBar } from "@/ui/ProgressBar";
import { MIN_TARGET_SIZE } from "@/ui/theme";

import type { OfflinePack, PackRequest } from "../downloads/offlinePack";
import { usePackActions } from "../hooks/usePackActions";
import { describePackState } from "../packText";

interface PackButtonProps {
  request: PackRequest;
  pack: OfflinePack | null;
}

function PackButton({ request, pack }: PackButtonProps): ReactElement {
  const { downloadPack, discardPack } = usePackActions();
  const { name } = request;

  if (pack === null) {
    return (
      <IconButton
        icon="arrow-down"
        tone="tonal"
        label={`Download ${name}`}
        onPress={() => downloadPack(request)}
      />
    );
  }
  if (pack.state === "failed") {
    return (
      <Button
        label="Retry"
        accessibilityLabel={`Retry ${name}`}
        tone="tonal"
        isCompact
        onPress={() => downloadPack(request)}
      />
    );
  }
  if (pack.state === "complete") {
    return (
      <View accessible role="img" aria-label={`${name} is downloaded`} style={styles.checkMark}>
        <Icon name="check-circle" size={26} color="success" />
      </View>
    );
  }
  return (
    <IconButton icon="close" tone="neutral" label={`Cancel ${name}`} onPress={() => void discardPack(pack)} />
  );
}

interface PackRowProps extends PackButtonProps {
  /** The subtitle, except while a download is unfinished. */
  details: string;
  leading: ReactElement;
  hasSeparator?: boolean;
  onPress: () => void;
}

/** A lake or region with its download state, and the one action that the state allows. */
export function PackRow({ request, pack, details, ...rowProps }: PackRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      title={request.name}
      subtitle={pack && pack.state !== "complete" ? describePackState(pack) : details}
      subtitleColor={pack?.state === "failed" ? "danger" : undefined}
      trailing={<PackButton request={request} pack={pack} />}
    >
      {pack?.state === "downloading" && (
        <ProgressBar label={`Downloading ${pack.name}`} fraction={pack.progress} />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  checkMark: { width: MIN_TARGET_SIZE, alignItems: "center" },
});
