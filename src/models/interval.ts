export type { Interval } from "@/utils/intervals";
