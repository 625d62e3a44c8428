// Metro resolves an imported asset to its number in the asset registry.

declare module "*.db" {
  const assetModule: number;
  export default assetModule;
}

declare module "*.jpg" {
  const assetModule: number;
  export default assetModule;
}

declare module "*.png" {
  const assetModule: number;
  export default assetModule;
}
