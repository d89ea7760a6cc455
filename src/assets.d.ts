// Metro turns an imported asset into its numeric module id.
declare module '*.png' {
  const assetId: number;
  export default assetId;
}

declare module '*.m4a' {
  const assetId: number;
  export default assetId;
}
