export { TargetSearchSheet as SearchSheet } from "./TargetSearchSheet";
