// The default build of sql.js imports Node modules, which Metro cannot bundle for a phone.
declare module "sql.js/dist/sql-wasm-browser.js" {
  export { default } from "sql.js";
}

declare module "*.wasm" {
  const assetModule: number;
  export default assetModule;
}
