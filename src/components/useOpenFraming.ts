import { useNavigation } from "@react-navigation/native";

import { useFrames } from "@/state/FramesContext";
import { useRigs } from "@/state/RigsContext";

/**
 * Returns an action that frames `dsoId`. It reopens the newest frame saved with the active rig, so
 * that a second night matches the first. Without a rig it opens the rig form first.
 */
export function useOpenFraming(dsoId: string): () => void {
  const navigation = useNavigation();
  const { activeRig } = useRigs();
  const { frames } = useFrames();

  return () => {
    const savedFrame = frames.find(
      (frame) => frame.dsoId === dsoId && frame.rigId === activeRig?.id,
    );
    if (activeRig) navigation.navigate("Framing", { dsoId, frameId: savedFrame?.id });
    else navigation.navigate("RigForm", { frameDsoId: dsoId });
  };
}
