import assert from "node:assert";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

// Checks the output of `expo export --source-maps`: no development code, and within the size budget.

const EXPORT_DIRECTORY = "dist";
const BYTES_PER_MB = 1_000_000;
const MAX_BUNDLE_MB = 7;
const MAX_ASSETS_MB = 45;
const DEVELOPMENT_PATH_PATTERN = /^\/?(dev|test|e2e|scripts|benchmarks)\//;

interface PlatformExport {
  bundle: string;
  assets: { path: string }[];
}

function readExportJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), "utf8"));
}

function getSizeMb(relativePath: string): number {
  return statSync(path.join(EXPORT_DIRECTORY, relativePath)).size / BYTES_PER_MB;
}

function checkPlatformExport(platform: string, { bundle, assets }: PlatformExport): void {
  const { sources } = readExportJson<{ sources: string[] }>(`${bundle}.map`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_PATH_PATTERN.test(source));
  const bundleMb = getSizeMb(bundle);
  const assetsMb = assets.reduce((totalMb, asset) => totalMb + getSizeMb(asset.path), 0);
  console.log(`${platform}: bundle ${bundleMb.toFixed(2)} MB, assets ${assetsMb.toFixed(2)} MB`);

  assert(
    sources.some((source) => /^\/?src\/App\.tsx$/.test(source)),
    `${platform} source map paths are not relative to the repository root`,
  );
  assert(
    developmentSources.length === 0,
    `${platform} bundle contains ${developmentSources.join(", ")}`,
  );
  assert(bundleMb < MAX_BUNDLE_MB, `${platform} bundle exceeds ${MAX_BUNDLE_MB} MB`);
  assert(assetsMb < MAX_ASSETS_MB, `${platform} assets exceed ${MAX_ASSETS_MB} MB`);
}

const { fileMetadata } = readExportJson<{ fileMetadata: Record<string, PlatformExport> }>(
  "metadata.json",
);
for (const platform of ["ios", "android"]) checkPlatformExport(platform, fileMetadata[platform]);
