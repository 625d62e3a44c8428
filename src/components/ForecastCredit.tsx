import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";

import { useForecast } from "@/state/ForecastContext";

import { AppText } from "./AppText";
import { ExternalLink } from "./ExternalLink";

interface ForecastCreditProps {
  /** Two right-aligned lines, for a screen header. Otherwise one centred line. */
  isStacked?: boolean;
}

/** The source's attribution. Its licence requires the link beside every display of its data. */
export function ForecastCredit({ isStacked }: ForecastCreditProps): ReactNode {
  const { prefix, name, url } = useForecast().attribution;
  const credit = (
    <AppText variant="caption" align={isStacked ? "right" : "center"}>
      {prefix}
      {isStacked ? "\n" : " "}
      <Text style={url !== null && styles.link}>{name}</Text>
    </AppText>
  );
  if (url === null) return credit;
  return (
    <ExternalLink url={url} aria-label={`${prefix} ${name}`}>
      {credit}
    </ExternalLink>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: "underline" } });
