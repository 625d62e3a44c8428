import { memo, type ReactNode } from "react";
import { View } from "react-native";

import type { Dso } from "@/models/dso";
import { findObjectPicture } from "@/storage/pictureLibrary";
import { RADIUS } from "@/theme/metrics";
import { usePalette } from "@/theme/usePalette";

import { CroppedPicture } from "./CroppedPicture";
import { FinderChart } from "./FinderChart";

interface ObjectImageProps {
  dso: Dso;
  width: number;
  /** Defaults to `width`. */
  height?: number;
  borderRadius?: number;
}

/** The object's photograph, or a finder chart where there is none. */
export const ObjectImage = memo(function ObjectImage({
  dso,
  width,
  height = width,
  borderRadius = RADIUS.control,
}: ObjectImageProps): ReactNode {
  const backgroundColor = usePalette().space;
  const objectPicture = findObjectPicture(dso);
  return (
    <View aria-hidden style={{ width, height, borderRadius, backgroundColor, overflow: "hidden" }}>
      {objectPicture ? (
        <CroppedPicture {...objectPicture} width={width} height={height} />
      ) : (
        <FinderChart dso={dso} width={width} height={height} />
      )}
    </View>
  );
});
