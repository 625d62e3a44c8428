import { readdirSync, readFileSync } from "node:fs";

const SHADER_PATTERN = /\/\* glsl \*\/ `[^`]*`/g;

// Unlike a browser, expo-gl passes comments on to the driver, and a strict one rejects other bytes.
test("shader source contains only ASCII characters", () => {
  const shaders = readdirSync("src", { recursive: true })
    .filter((path) => /\.tsx?$/.test(path))
    .flatMap((path) => readFileSync(`src/${path}`, "utf8").match(SHADER_PATTERN) ?? []);
  expect(shaders).not.toHaveLength(0);
  expect(shaders.filter((shader) => /[^\n -~]/.test(shader))).toEqual([]);
});
