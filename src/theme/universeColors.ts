/** Colours of Universe view. In red mode its shaders convert each of them to red. */
export const universeColors = {
  backdropCenter: "#0B1535",
  backdropEdge: "#02050F",
  ring: "#D9A84E",
  ringLabel: "#F5CE84",
  sun: "#FFE9B0",
  galacticDisc: "#4A6FE8",
  galacticCore: "#FFB25E",
  guide: "#DCE4FF",
  landmarkLabel: "#FFFFFF",
  groups: {
    galaxy: "#8FA9FF",
    nebula: "#FF8FA8",
    planetaryNebula: "#62E6CF",
    openCluster: "#EAF4FF",
    globularCluster: "#FFC670",
  },
} as const;
