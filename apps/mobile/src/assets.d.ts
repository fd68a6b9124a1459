/** Metro gives an imported sound as the id of its asset. */
declare module '*.wav' {
  const assetId: number;
  export default assetId;
}
