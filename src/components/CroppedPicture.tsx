import { Image } from "expo-image";
import type { ReactNode } from "react";
import Svg, { Defs, FeColorMatrix, Filter, Image as SvgImage } from "react-native-svg";

import type { ObjectPicture } from "@/models/picture";
import { FADE_DURATION_MS } from "@/theme/metrics";
import { RED_COLOR_MATRIX } from "@/theme/palettes";
import { useIsRedMode } from "@/theme/usePalette";

import { useSvgId } from "./useSvgId";

interface CroppedPictureProps extends ObjectPicture {
  width: number;
  height: number;
}

/** Scales and shifts `picture` so that `crop` covers a parent of `width` × `height` that clips. */
export function CroppedPicture({ picture, crop, width, height }: CroppedPictureProps): ReactNode {
  const isRedMode = useIsRedMode();
  const filterId = useSvgId();
  const side = Math.max(width, height) / crop.size;
  const left = width / 2 - crop.centerX * side;
  const top = height / 2 - crop.centerY * side;

  if (isRedMode) {
    return (
      <Svg width={width} height={height}>
        <Defs>
          <Filter id={filterId}>
            <FeColorMatrix type="matrix" values={RED_COLOR_MATRIX} />
          </Filter>
        </Defs>
        <SvgImage
          key={picture.id}
          href={picture.source}
          x={left}
          y={top}
          width={side}
          height={side}
          filter={`url(#${filterId})`}
        />
      </Svg>
    );
  }
  return (
    <Image
      source={picture.source}
      recyclingKey={picture.id}
      transition={FADE_DURATION_MS}
      style={{ position: "absolute", left, top, width: side, height: side }}
    />
  );
}
