import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { Row } from "@/components/Stack";
import { FLAT_HORIZON_ALTITUDES_DEG } from "@/models/site";
import { MIN_USABLE_ALT_DEG } from "@/planning/horizon";

import { ImportSheet } from "./ImportSheet";
import { SetAllSheet } from "./SetAllSheet";
import { useHorizonFiles } from "./useHorizonFiles";

interface HorizonToolsProps {
  altitudesDeg: readonly number[];
  onChange(altitudesDeg: readonly number[]): void;
}

/** The actions on the whole profile: trace, import, export, set all and reset. */
export function HorizonTools({ altitudesDeg, onChange }: HorizonToolsProps): ReactNode {
  const navigation = useNavigation();
  const { horizonImport, pickFile, clearImport, exportFile } = useHorizonFiles();
  const [isSetAllOpen, setIsSetAllOpen] = useState(false);

  function applyProfile(nextAltitudesDeg: readonly number[]): void {
    onChange(nextAltitudesDeg);
    clearImport();
    setIsSetAllOpen(false);
  }

  return (
    <>
      <AppText variant="detail">
        Draw your trees and roofs with a finger. A target is usable once it clears them and is at
        least {MIN_USABLE_ALT_DEG}° high.
      </AppText>
      <Button
        label="Trace my horizon"
        icon="compass-outline"
        variant="secondary"
        onPress={() => navigation.navigate("TraceHorizon", { altitudesDeg })}
      />
      <Row gap="sm" canWrap>
        <Chip label="Import" onPress={pickFile} style={styles.tool} />
        <Chip label="Export" onPress={() => exportFile(altitudesDeg)} style={styles.tool} />
        <Chip label="Set all" onPress={() => setIsSetAllOpen(true)} style={styles.tool} />
        <Chip
          label="Reset"
          onPress={() => onChange(FLAT_HORIZON_ALTITUDES_DEG)}
          style={styles.tool}
        />
      </Row>
      {isSetAllOpen && (
        <SetAllSheet onApply={applyProfile} onClose={() => setIsSetAllOpen(false)} />
      )}
      {horizonImport && (
        <ImportSheet
          horizonImport={horizonImport}
          onApply={applyProfile}
          onPickFile={pickFile}
          onClose={clearImport}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ tool: { flexGrow: 1, paddingHorizontal: 6 } });
