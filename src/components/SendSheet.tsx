import { setStringAsync } from "expo-clipboard";
import { useState, type ReactNode } from "react";
import { ScrollView } from "react-native";

import { formatPositionAngle } from "@/formats/coordinates";
import {
  createExportFile,
  EXPORT_FORMATS,
  listExportFormatIds,
  type ExportFile,
} from "@/formats/exports/exportFile";
import type { ExportTarget } from "@/formats/exports/target";
import { useServices } from "@/state/ServicesContext";
import { useStoredRecord } from "@/state/useStoredRecord";
import { EXPORT_FORMAT_RECORD } from "@/storage/exportFormatRecord";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/usePalette";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Card } from "./Card";
import { ChipGroup } from "./Chip";
import { FactRow } from "./Fact";
import { Icon } from "./Icon";
import { Divider } from "./ListRow";
import { Notice } from "./Notice";
import { Sheet } from "./Sheet";
import { Column, Row } from "./Stack";
import { useShowToast } from "./Toast";
import { useAsyncAction } from "./useAsyncAction";
import { useGuardedAction } from "./useGuardedAction";

interface SendSheetProps {
  /** At least one. */
  targets: readonly ExportTarget[];
  /** Names the file. The default is the first target's name. */
  title?: string;
  onClose(): void;
}

/** Previews `targets` in a format for imaging software, and shares or copies the result. */
export function SendSheet({ targets, title, onClose }: SendSheetProps): ReactNode {
  const { fileExchange } = useServices();
  const showToast = useShowToast();
  const [storedFormatId, storeFormatId] = useStoredRecord(EXPORT_FORMAT_RECORD);
  const selectFormat = useGuardedAction(storeFormatId);
  const [hasShareFailed, setHasShareFailed] = useState(false);

  const formatIds = listExportFormatIds(targets.length);
  const formatId = formatIds.find((id) => id === storedFormatId) ?? "text";
  const { mimeType, uti, importHint } = EXPORT_FORMATS[formatId];
  const file = createExportFile(formatId, targets, title);

  const [shareFile, isSharing] = useAsyncAction(() => {
    setHasShareFailed(false);
    return fileExchange.shareFile({ ...file, mimeType, uti }).catch(() => setHasShareFailed(true));
  });
  const copyText = useGuardedAction(async () => {
    await setStringAsync(file.text);
    showToast({ message: "Copied to the clipboard" });
  }, "The text could not be copied. Select it in the preview instead.");

  if (storedFormatId === undefined) return null;
  return (
    <Sheet
      title="Send"
      onClose={onClose}
      footer={
        <>
          {hasShareFailed && (
            <Notice
              icon="alert-circle-outline"
              color="bad"
              message="The file could not be shared. Copy the text instead."
            />
          )}
          {/* In the footer, the chips stay in position when the preview changes height. */}
          <ChipGroup
            isSegmented
            options={formatIds.map((id) => ({ value: id, label: EXPORT_FORMATS[id].label }))}
            value={formatId}
            onChange={selectFormat}
          />
          <Row gap="sm" align="stretch">
            <Button
              isFlexible
              label="Copy"
              icon="copy-outline"
              variant={hasShareFailed ? "primary" : "secondary"}
              onPress={copyText}
            />
            <Button
              isFlexible
              label="Share file"
              icon="share-outline"
              variant={hasShareFailed ? "secondary" : "primary"}
              isBusy={isSharing}
              onPress={shareFile}
            />
          </Row>
        </>
      }
    >
      <PositionAngles targets={targets} />
      <AppText variant="detail">{importHint}</AppText>
      <FilePreview key={formatId} file={file} isTabular={formatId !== "text"} />
    </Sheet>
  );
}

/** Shown for every format, because not every program imports the angle. */
function PositionAngles({ targets }: Pick<SendSheetProps, "targets">): ReactNode {
  const isSingleTarget = targets.length === 1;
  return (
    <Card isLead>
      <Row accessible gap="md">
        <Column isFlexible>
          <AppText variant="label">Position angle</AppText>
          <AppText variant="caption">Top of the frame, east of north</AppText>
        </Column>
        {isSingleTarget && (
          <AppText variant="readout">{formatPositionAngle(targets[0].frame.paDeg)}</AppText>
        )}
      </Row>
      {!isSingleTarget && (
        <Column gap="xs">
          {targets.map(({ name, frame }, index) => (
            <FactRow key={index} label={name} value={formatPositionAngle(frame.paDeg)} />
          ))}
        </Column>
      )}
    </Card>
  );
}

/** The rows of a table scroll sideways, and other text wraps. */
function FilePreview({ file, isTabular }: { file: ExportFile; isTabular: boolean }): ReactNode {
  const styles = useStyles();
  const text = (
    <AppText selectable variant="caption" color="body" style={styles.previewSection}>
      {file.text.trimEnd()}
    </AppText>
  );
  return (
    <Column style={styles.preview}>
      <Row gap="sm" style={styles.previewSection}>
        <Icon name="document-text-outline" size={16} color="accent" />
        <AppText variant="captionStrong" numberOfLines={1} style={styles.fileName}>
          {file.fileName}
        </AppText>
        <AppText variant="caption">J2000</AppText>
      </Row>
      <Divider />
      {isTabular ? (
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          {text}
        </ScrollView>
      ) : (
        text
      )}
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  preview: {
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.background,
  },
  previewSection: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  fileName: { flex: 1 },
}));
